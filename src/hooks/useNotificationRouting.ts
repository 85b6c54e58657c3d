import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, Vibration } from 'react-native';

import type { NotificationTarget } from '../../domain/push/push';
import { useServices } from '../contexts/ServicesContext';
import { useOpenTab } from '../navigation/useOpenTab';
import { useAppSelector } from '../store/hooks';
import { selectIsForeground } from '../store/slices/deviceSlice';
import { selectUnopenedAlertId } from '../store/slices/incomingSosSlice';

/** Another boater's SOS must not cover the screens on which this user calls for help. */
const DISTRESS_ROUTE_NAMES = ['SendSos', 'OwnSos', 'EmergencyGuidance'];
const INCOMING_SOS_VIBRATION_PATTERN_MS = [0, 400, 200, 400, 200, 400];

/** Opens the screen of a pressed notification, and each new incoming SOS by itself. */
export function useNotificationRouting(): void {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { notifications } = useServices();
  const unopenedAlertId = useAppSelector(selectUnopenedAlertId);
  const isForeground = useAppSelector(selectIsForeground);
  const isCallingForHelp = useNavigationState(({ routes, index }) =>
    DISTRESS_ROUTE_NAMES.includes(routes[index].name),
  );
  const [isNavigatorMounted, setIsNavigatorMounted] = useState(false);
  const canOpenAlert = isNavigatorMounted && isForeground && !isCallingForHelp;

  const openTarget = useEffectEvent(({ type, id }: NotificationTarget) => {
    switch (type) {
      case 'incomingSos':
        return navigation.navigate('IncomingSos', { alertId: id }, { pop: true });
      case 'ownSos':
        return navigation.navigate('OwnSos', undefined, { pop: true });
      case 'safetyAlert':
        return navigation.navigate('AlertDetail', { alertId: id });
      case 'floatPlan':
        return navigation.navigate('FloatPlanDetail', { planId: id });
      case 'crew':
        return openTab('Crew');
    }
  });

  // The navigator's mount effect runs after this one, and overwrites any navigation before it.
  useEffect(() => setIsNavigatorMounted(true), []);

  useEffect(() => notifications.onPress(target => openTarget(target)), [notifications]);

  useEffect(() => {
    if (unopenedAlertId !== null && canOpenAlert) {
      Keyboard.dismiss();
      Vibration.vibrate(INCOMING_SOS_VIBRATION_PATTERN_MS);
      openTarget({ type: 'incomingSos', id: unopenedAlertId });
    }
  }, [unopenedAlertId, canOpenAlert]);
}
