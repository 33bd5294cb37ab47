import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {withoutBlanks} from '../../models/text';
import {Button, attempt} from '../generic';
import {Field} from '../generic/form';
import {CardPhoto, pickCardPhoto} from './CardPhoto';
import {scanPhoto} from './CardScanner';
import {useCardForm} from './cardValues';

/** The card's photo. A chosen one is read, and fills the fields that are still empty. */
export function PhotoField() {
  const {t} = useTranslation();
  const {values, setValues} = useCardForm();
  const {photoUri, cardImageId} = values;
  const [busy, setBusy] = useState(false);

  async function choose() {
    const picked = await pickCardPhoto();
    if (picked) {
      setBusy(true);
      const scan = await scanPhoto(picked);
      setBusy(false);
      await setValues(typed => ({
        ...scan,
        ...withoutBlanks(typed),
        photoUri: picked,
        dateChoices: scan.dateChoices,
        outcome: scan.outcome,
      }));
    }
  }

  return (
    <Field
      label={t('certifications.fields.photo')}
      hint={t('certifications.photo.private')}>
      {photoUri || cardImageId ? (
        <>
          <CardPhoto id={cardImageId} uri={photoUri} />
          <Button
            kind="plain"
            label={t('certifications.photo.remove')}
            onPress={() =>
              setValues({
                ...values,
                photoUri: undefined,
                cardImageId: undefined,
              })
            }
          />
        </>
      ) : (
        <Button
          kind="secondary"
          icon="photo"
          busy={busy}
          label={t(
            busy
              ? 'certifications.scan.reading'
              : 'certifications.photo.choose',
          )}
          onPress={() => attempt(choose)}
        />
      )}
    </Field>
  );
}
