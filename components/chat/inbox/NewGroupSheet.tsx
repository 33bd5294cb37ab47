import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import type {Diver} from '../../../models/account';
import {createGroup} from '../../../models/api/chat';
import type {Conversation} from '../../../models/chat';
import {Chip, Row, Sheet, Stack, useWorkspace} from '../../generic';
import {Form, SubmitButton, TextField} from '../../generic/form';
import {DiverSearch} from '../../people/DiverSearch';

const nameSchema = createGroup.input.pick({name: true});

interface Props {
  onCreated(group: Conversation): void;
  onClose(): void;
}

export function NewGroupSheet({onCreated, onClose}: Props) {
  const {t} = useTranslation();
  const {api} = useWorkspace();
  const [id] = useState(() => uuid());
  const [divers, setDivers] = useState<Diver[]>([]);
  const diverIds = divers.map(diver => diver.id);

  const create = async ({name}: {name: string}) => {
    const group = await api.call(createGroup, {id, name, diverIds});
    onClose();
    onCreated(group);
  };

  return (
    <Sheet tall title={t('chat.group.new')} onClose={onClose}>
      <Form schema={nameSchema} initialValues={{name: ''}} onSubmit={create}>
        <Stack padded gap="sm">
          <TextField name="name" label={t('chat.group.name')} />
          <Row wrap>
            {divers.map(diver => (
              <Chip
                key={diver.id}
                label={diver.displayName}
                aria-label={t('common.removeItem', {name: diver.displayName})}
                trailingIcon="close"
                onPress={() => setDivers(divers.filter(each => each !== diver))}
              />
            ))}
          </Row>
          {divers.length > 0 && <SubmitButton label={t('chat.group.create')} />}
        </Stack>
      </Form>
      <DiverSearch
        exclude={diverIds}
        onPick={diver => setDivers([...divers, diver])}
      />
    </Sheet>
  );
}
