import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRecord} from '../generic';
import {MissingRecord} from '../generic/MissingRecord';
import type {ScreenProps} from '../navigation';
import {CardForm} from './CardForm';
import {CardScanner, type Scan} from './CardScanner';

export function CardEditorScreen({route}: ScreenProps<'CertificationEditor'>) {
  const {t} = useTranslation();
  const id = route.params?.id;
  const card = useRecord('certification', id);
  return id && !card ? (
    <MissingRecord title={t('certifications.edit')} />
  ) : (
    <CardForm card={card} />
  );
}

/** The camera, which gives way to the form whatever comes of it. */
export function ScanCardScreen() {
  const [scan, setScan] = useState<Scan>();
  return scan ? <CardForm scan={scan} /> : <CardScanner onDone={setScan} />;
}
