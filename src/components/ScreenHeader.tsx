import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { Dot } from './Dot';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Adds a status dot before the subtitle. */
  statusTone?: Tone;
  onBack?: () => void;
  /** Marks a top-level screen, whose title is larger. */
  onMenu?: () => void;
  onHelp?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  statusTone,
  onBack,
  onMenu,
  onHelp,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const titles = title !== undefined && (
    <View style={styles.titles}>
      <Text role="heading" variant={onMenu ? 'title' : 'heading'}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Row>
          {statusTone && <Dot tone={statusTone} />}
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        </Row>
      )}
    </View>
  );
  return (
    <View style={styles.header}>
      <Row gap="xs">
        {onBack && (
          <IconButton
            icon={ChevronLeft}
            label={t('components.back')}
            onPress={onBack}
          />
        )}
        {onMenu && (
          <IconButton
            icon={Menu}
            label={t('components.menu')}
            onPress={onMenu}
          />
        )}
        <View style={styles.center}>{!isLargeText && titles}</View>
        {trailing}
        {onHelp && (
          <IconButton
            icon={CircleQuestionMark}
            label={t('components.help')}
            onPress={onHelp}
          />
        )}
      </Row>
      {isLargeText && titles}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  center: { flex: 1 },
  titles: { paddingHorizontal: spacing.xs },
});
