import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import type {IconName} from '../../assets/icons';
import {themedStyles, useTheme} from '../../stylesheets';
import {Button} from './Button';
import {describeError} from './describeError';
import {Icon} from './Icon';
import {Text} from './Text';

interface EmptyProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({icon, title, message, children}: EmptyProps) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={36} />
      </View>
      <Text role="heading" variant="title" center>
        {title}
      </Text>
      {!!message && (
        <Text color="muted" center>
          {message}
        </Text>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function LoadingState() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View style={useStyles().state}>
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.accent}
      />
    </View>
  );
}

export function ErrorState(props: {error: unknown; onRetry?(): void}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="warning"
      title={t('common.errorTitle')}
      message={describeError(props.error)}>
      {props.onRetry && (
        <Button
          kind="secondary"
          label={t('common.retry')}
          onPress={() => props.onRetry?.()}
        />
      )}
    </EmptyState>
  );
}

export function OfflineState() {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="offline"
      title={t('common.offlineTitle')}
      message={t('common.offlineEmpty')}
    />
  );
}

const useStyles = themedStyles(({colors, space}) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  disc: {
    padding: space.lg + 2,
    marginBottom: space.sm,
    borderRadius: 36,
    backgroundColor: colors.tint,
  },
  actions: {width: '100%', maxWidth: 280, gap: space.sm, marginTop: space.md},
}));
