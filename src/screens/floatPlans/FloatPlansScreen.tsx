import type { ReactElement } from 'react';
import { SectionList } from 'react-native';

import { OWN_PLANS_LIMIT } from '../../../domain/floatPlans/floatPlan';
import { groupPlans } from '../../../domain/floatPlans/groupPlans';
import {
  AppText,
  Button,
  EmptyState,
  Screen,
  screenContentStyle,
  SectionLabel,
} from '../../components/common';
import { PlanListItem } from '../../components/floatPlans/PlanListItem';
import { PlansLoadingState } from '../../components/floatPlans/PlansLoadingState';
import { useOpenPlanEditor } from '../../components/floatPlans/useOpenPlanEditor';
import { usePlanClock } from '../../components/floatPlans/usePlanClock';
import { useHasPlus } from '../../hooks/useHasPlus';
import { useAppSelector } from '../../store/hooks';
import {
  selectArePlansLoaded,
  selectOwnPlans,
  selectWatchedPlans,
} from '../../store/slices/floatPlansSlice';

export function FloatPlansScreen(): ReactElement {
  const openPlanEditor = useOpenPlanEditor();
  const hasPlus = useHasPlus();
  const now = usePlanClock();
  const ownPlans = useAppSelector(selectOwnPlans);
  const watchedPlans = useAppSelector(selectWatchedPlans);
  const areLoaded = useAppSelector(selectArePlansLoaded);

  return (
    <Screen
      title="Float plans"
      isScrollable={false}
      footer={
        <>
          {!hasPlus && (
            <AppText variant="detail" color="textSecondary" isCentered>
              Filing a plan needs Plus. Watching is free.
            </AppText>
          )}
          <Button
            label="New float plan"
            icon={hasPlus ? 'add' : 'lock'}
            variant={hasPlus ? 'primary' : 'tonal'}
            onPress={openPlanEditor}
          />
        </>
      }
    >
      <SectionList
        sections={groupPlans(ownPlans, watchedPlans, now)}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={screenContentStyle}
        renderSectionHeader={({ section }) => <SectionLabel>{section.title}</SectionLabel>}
        renderItem={({ item }) => <PlanListItem plan={item} now={now} />}
        ListEmptyComponent={
          areLoaded ? (
            <EmptyState
              icon="schedule"
              title="No float plans yet"
              message={
                hasPlus
                  ? 'Say where you’re going and when you’ll be back. If you’re overdue, we alert your contacts and show them what to do.'
                  : 'A float plan alerts a boater’s contacts if they aren’t back on time. Plans that name you as a contact appear here.'
              }
            />
          ) : (
            <PlansLoadingState />
          )
        }
        ListFooterComponent={
          ownPlans.length < OWN_PLANS_LIMIT ? null : (
            <AppText variant="caption" color="textSecondary" isCentered>
              {`Showing your latest ${OWN_PLANS_LIMIT} plans`}
            </AppText>
          )
        }
      />
    </Screen>
  );
}
