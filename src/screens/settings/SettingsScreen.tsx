import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Visibility } from '../../../domain/user/user';
import {
  CardList,
  ChipGroup,
  LegalLinks,
  ListRow,
  Screen,
  SectionLabel,
} from '../../components/common';
import { PermissionsCard } from '../../components/settings/PermissionsCard';
import { ProfileCard } from '../../components/settings/ProfileCard';
import { SignOutButton } from '../../components/settings/SignOutButton';
import { VISIBILITY_DETAILS } from '../../components/settings/VisibilityOptions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectThemePreference, themeChanged } from '../../store/slices/preferencesSlice';
import {
  selectAccount,
  selectPendingVisibility,
  selectUser,
} from '../../store/slices/sessionSlice';

const THEME_OPTIONS = [
  { value: 'system', label: 'Match phone' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const VISIBILITY_SUMMARIES: Record<Visibility, string> = {
  visible: 'Visible to nearby boaters',
  crew: 'Crew only',
  hidden: 'Hidden from nearby boaters',
};

export function SettingsScreen(): ReactElement | null {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);
  const user = useAppSelector(selectUser);
  const pendingVisibility = useAppSelector(selectPendingVisibility);
  const theme = useAppSelector(selectThemePreference);
  if (user === null) {
    return null;
  }

  const visibilityText = pendingVisibility
    ? `Changing to ${VISIBILITY_DETAILS[pendingVisibility].title}, not confirmed yet`
    : VISIBILITY_SUMMARIES[user.visibility];

  return (
    <Screen title="Settings" isTab>
      <ProfileCard user={user} />

      <SectionLabel>Privacy</SectionLabel>
      <CardList>
        <ListRow
          icon={VISIBILITY_DETAILS[user.visibility].icon}
          title="Who can see me"
          subtitle={visibilityText}
          onPress={() => navigation.navigate('WhoCanSeeMe')}
        />
      </CardList>

      <SectionLabel>Theme</SectionLabel>
      <CardList>
        <ChipGroup
          label="Theme"
          options={THEME_OPTIONS}
          value={theme}
          isStretched
          onChange={value => dispatch(themeChanged(value))}
        />
      </CardList>

      <SectionLabel>Permissions</SectionLabel>
      <PermissionsCard />

      <SectionLabel>About</SectionLabel>
      <CardList>
        <ListRow
          icon="support"
          title="Safety notice"
          onPress={() => navigation.navigate('SafetyNotice')}
        />
        <ListRow
          icon="public"
          title="Data credits"
          onPress={() => navigation.navigate('DataCredits')}
        />
      </CardList>

      <SectionLabel>Account</SectionLabel>
      <CardList>
        <ListRow
          icon="alternate-email"
          tone="neutral"
          title="Signed in"
          subtitle={account?.email ?? undefined}
        />
        <ListRow
          icon="delete-forever"
          tone="danger"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </CardList>
      <SignOutButton />
      <LegalLinks />
    </Screen>
  );
}
