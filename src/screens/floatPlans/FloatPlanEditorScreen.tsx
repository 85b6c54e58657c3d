import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import {
  Button,
  ButtonRow,
  Card,
  CardList,
  ErrorNotice,
  FormField,
  Notice,
  Screen,
  SectionLabel,
} from '../../components/common';
import { ContactsList } from '../../components/floatPlans/editor/ContactsList';
import { PassengersField } from '../../components/floatPlans/editor/PassengersField';
import { RescueDetailsFields } from '../../components/floatPlans/editor/RescueDetailsFields';
import { ReturnTimeField } from '../../components/floatPlans/editor/ReturnTimeField';
import { RoutePointField } from '../../components/floatPlans/editor/RoutePointField';
import { usePlanForm } from '../../components/floatPlans/editor/usePlanForm';
import type { RouteField } from '../../components/floatPlans/routeFields';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connectivitySlice';

export function FloatPlanEditorScreen({
  navigation,
  route,
}: RootScreenProps<'FloatPlanEditor'>): ReactElement {
  const { sourcePlanId, pickedPlace } = route.params;
  const isOffline = useAppSelector(selectIsOffline);
  const isFocused = useIsFocused();
  const { form, isNewPlan, isPlanOpen, pendingAction, errorMessage, savedPlanId, submitForm } =
    usePlanForm(sourcePlanId);
  const { control, getValues, setValue, formState } = form;
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  useEffect(() => {
    if (pickedPlace) {
      setValue(pickedPlace.field, pickedPlace.point, { shouldDirty: true, shouldValidate: true });
    }
  }, [pickedPlace, setValue]);

  // Waits for focus, so that it never closes an incoming SOS that opened during the request.
  useEffect(() => {
    if (savedPlanId !== null && isFocused) {
      disableDiscardGuard();
      navigation.popTo('FloatPlanDetail', { planId: savedPlanId });
    }
  }, [savedPlanId, isFocused, disableDiscardGuard, navigation]);

  function openPlaceSearch(field: RouteField): void {
    const nearbyPoint = getValues(field) ?? getValues('departure') ?? getValues('destination');
    navigation.navigate('PlaceSearch', { field, nearbyPoint });
  }

  return (
    <Screen
      title={isNewPlan ? 'New float plan' : 'Edit float plan'}
      isScrollable={false}
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          <ButtonRow>
            <Button
              label="Save"
              variant={isPlanOpen ? 'primary' : 'outline'}
              isLoading={pendingAction === 'save'}
              isDisabled={pendingAction !== null}
              onPress={() => submitForm('save')}
            />
            {!isPlanOpen && (
              <Button
                label="Activate"
                isLoading={pendingAction === 'activate'}
                isDisabled={pendingAction !== null}
                onPress={() => submitForm('activate')}
              />
            )}
          </ButtonRow>
        </>
      }
    >
      <ContactsList
        control={control}
        header={
          <>
            {isOffline && errorMessage === null && (
              <Notice
                icon="cloud-off"
                title="No signal."
                message="You can fill this in now and save it when you have one."
              />
            )}
            <SectionLabel>Trip</SectionLabel>
            <CardList>
              <RoutePointField control={control} name="departure" onPress={openPlaceSearch} />
              <RoutePointField control={control} name="destination" onPress={openPlaceSearch} />
              <ReturnTimeField control={control} />
            </CardList>
            <SectionLabel>Alert if I’m overdue</SectionLabel>
          </>
        }
        footer={
          <>
            <Card>
              <FormField
                control={control}
                name="skipperPhone"
                label="Your phone (optional)"
                hint="Contacts call you first if you’re overdue."
                inputMode="tel"
                autoComplete="tel"
              />
            </Card>
            <SectionLabel>Passengers</SectionLabel>
            <PassengersField control={control} />
            <SectionLabel>Boat (optional)</SectionLabel>
            <RescueDetailsFields control={control} />
          </>
        }
      />
    </Screen>
  );
}
