import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTimeLeft } from '../../../domain/shareLinks/shareLink';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useAppDispatch } from '../../store/hooks';
import type { LocalShareLink } from '../../store/slices/shareLinksSlice';
import { showToast } from '../../store/slices/toastSlice';
import { radii, sizes, spacing } from '../../theme';
import { AppText, Button, ButtonRow, Card, ErrorNotice, Icon, Touchable } from '../common';
import { LinkRow } from './LinkRow';

interface LinkCardProps {
  link: LocalShareLink;
  now: number;
}

export function LinkCard({ link, now }: LinkCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const openLink = useOpenLink();
  const { sharing } = useServices();
  const { colors } = useTheme();
  const shareAction = useAsyncAction(() =>
    sharing.shareText(
      `Follow my trip live on Sternlight (${formatTimeLeft(link.expiresAt, now)}): ${link.url}`,
    ),
  );

  function copyLink(): void {
    sharing.copyText(link.url);
    dispatch(showToast('Link copied.'));
  }

  return (
    <Card isList>
      <LinkRow link={link} now={now} />
      {!link.isRevocationPending && (
        <View style={styles.actions}>
          <Touchable
            role="link"
            aria-label="Open the link in your browser"
            onPress={() => openLink(link.url)}
            style={[styles.address, { backgroundColor: colors.surfaceMuted }]}
          >
            <AppText
              variant="detail"
              color="textSecondary"
              numberOfLines={1}
              ellipsizeMode="middle"
              style={styles.url}
            >
              {link.url}
            </AppText>
            <Icon name="open-in-new" size={20} color="textSecondary" />
          </Touchable>
          <ButtonRow>
            <Button
              label="Copy"
              icon="content-copy"
              variant="outline"
              isCompact
              onPress={copyLink}
            />
            <Button
              label="Share"
              icon="ios-share"
              variant="tonal"
              isCompact
              onPress={shareAction.runAction}
            />
          </ButtonRow>
          <ErrorNotice message={shareAction.errorMessage} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, paddingBottom: spacing.md },
  address: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  url: { flex: 1 },
});
