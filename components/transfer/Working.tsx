import {useTranslation} from 'react-i18next';
import {Button, EmptyState, ProgressBar} from '../generic';

interface Props {
  title: string;
  progress: number;
  onCancel?(): void;
}

export function Working({title, progress, onCancel}: Props) {
  const {t} = useTranslation();
  return (
    <EmptyState icon="file" title={title}>
      <ProgressBar label={title} value={progress} />
      {onCancel && (
        <Button kind="plain" label={t('common.cancel')} onPress={onCancel} />
      )}
    </EmptyState>
  );
}
