import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTimeLeft } from '../../../domain/shareLinks/shareLink';
import { useTheme } from '../../contexts/ThemeContext';
import { useOpenLink } from '../../hooks/useOpenLink';
import type { LocalShareLink } from '../../store/slices/shareLinksSlice';
import { radii, sizes, spacing } from '../../theme';
import { AppText, Card, CopyShareButtons, Icon, Touchable } from '../common';
import { LinkRow } from './LinkRow';

interface LinkCardProps {
  link: LocalShareLink;
  now: number;
}

export function LinkCard({ link, now }: LinkCardProps): ReactElement {
  const openLink = useOpenLink();
  const { colors } = useTheme();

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
          <CopyShareButtons
            clipboardText={link.url}
            copiedMessage="Link copied."
            shareSheetText={`Follow my trip live on Sternlight (${formatTimeLeft(link.expiresAt, now)}): ${link.url}`}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, paddingBottom: spacing.md },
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
