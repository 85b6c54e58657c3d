import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  Card,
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
    : VISIBILITY_DETAILS[user.visibility].title;

  return (
    <Screen title="Settings" isTab>
      <ProfileCard user={user} />

      <SectionLabel>Privacy</SectionLabel>
      <Card isList>
        <ListRow
          icon={VISIBILITY_DETAILS[user.visibility].icon}
          title="Who can see me"
          subtitle={visibilityText}
          onPress={() => navigation.navigate('WhoCanSeeMe')}
        />
      </Card>

      <SectionLabel>Theme</SectionLabel>
      <Card isList>
        <ChipGroup
          label="Theme"
          options={THEME_OPTIONS}
          value={theme}
          onChange={value => dispatch(themeChanged(value))}
        />
      </Card>

      <SectionLabel>Permissions</SectionLabel>
      <PermissionsCard />

      <SectionLabel>About</SectionLabel>
      <Card isList>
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
      </Card>

      <SectionLabel>Account</SectionLabel>
      <Card isList>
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
      </Card>
      <SignOutButton />
      <LegalLinks />
    </Screen>
  );
}
