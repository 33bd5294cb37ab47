import {useTranslation} from 'react-i18next';
import {withBuddy, withoutBuddy} from '../../../models/diveForm/buddies';
import type {Group} from '../../../models/logbook/facets';
import {BuddyChips} from '../../buddies/BuddyChips';
import {NameList} from './NameList';
import {Section, useDiveForm} from './Section';

/** The account behind a suggested name, on the latest dive that holds it. */
function profileIdOf({value, dives: [latest]}: Group) {
  return latest?.buddyProfileIds[latest.buddyNames.indexOf(value)];
}

export function BuddiesSection() {
  const {t} = useTranslation();
  const {values, setValues} = useDiveForm();
  return (
    <Section
      title={t('logbook.fields.buddies')}
      icon="people"
      fields={['buddyNames']}
      summary={values.buddyNames}
      startsOpen={values.buddyNames.length > 0}>
      <NameList
        name="buddyNames"
        typedName="typedBuddy"
        label={t('logbook.editor.addBuddy')}
        facet="buddy"
        onAdd={(name, suggested) =>
          setValues({
            ...values,
            ...withBuddy(values, name, suggested && profileIdOf(suggested)),
            typedBuddy: '',
          })
        }
        onRemove={index =>
          setValues({...values, ...withoutBuddy(values, index)})
        }
      />
      <BuddyChips
        typed={values.typedBuddy}
        takenIds={values.buddyProfileIds}
        onPick={({id, displayName}) =>
          setValues({
            ...values,
            ...withBuddy(values, displayName, id),
            typedBuddy: '',
          })
        }
      />
    </Section>
  );
}
