import {useEffect, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type TextInput} from 'react-native';
import {completeMention, mentionAtCaret} from '../../models/richText';
import {composerInputProps} from '../../platform/composerInput';
import {hairline, themedStyles} from '../../stylesheets';
import {IconButton, Input, Row, Stack, Text, showError} from '../generic';
import {MentionSuggestions, type MentionSources} from './MentionSuggestions';
import {useDraft} from './useDraft';

const COUNTER_SHOWS_AT = 0.9;

/** The reply or edit under way, shown above the text box. */
export interface ComposerContext {
  /** Of the thing replied to or edited. */
  id: string;
  kind: 'reply' | 'edit';
  title: string;
  /** For an edit, also the text to start from; the draft waits meanwhile. */
  text: string;
  onCancel(): void;
}

interface Props extends MentionSources {
  /** Names the stored draft, such as `chat:<id>`. */
  draftKey: string;
  /** Also the placeholder. */
  label: string;
  maxLength: number;
  /** Gets trimmed text. If it rejects, the text goes back in the box. */
  onSend(text: string): Promise<unknown>;
  onTyping?(): void;
  context?: ComposerContext;
  /** Buttons before the text box. */
  leading?: ReactNode;
}

function useText(draftKey: string, context?: ComposerContext) {
  const draft = useDraft(draftKey);
  const [edit, setEdit] = useState<{id: string; text: string}>();
  const editing = context?.kind === 'edit' ? context : undefined;
  if (edit && edit.id !== editing?.id) {
    setEdit(undefined);
  }
  return editing
    ? ([
        edit?.text ?? editing.text,
        (text: string) => setEdit({id: editing.id, text}),
      ] as const)
    : draft;
}

export function Composer(props: Props) {
  const {draftKey, label, maxLength, context} = props;
  const {t} = useTranslation();
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  const [text, setText] = useText(draftKey, context);
  // Counted from the end, which typing does not change.
  const [afterCaret, setAfterCaret] = useState(0);
  const latest = useRef(text);
  const caret = Math.max(0, text.length - afterCaret);
  const mention = mentionAtCaret(text, caret);
  const length = text.trim().length;
  const canSend = length > 0 && length <= maxLength;
  const isEdit = context?.kind === 'edit';

  useEffect(() => {
    latest.current = text;
  }, [text]);
  useEffect(() => {
    if (context?.id) {
      input.current?.focus();
    }
  }, [context?.id]);

  function send() {
    if (canSend) {
      setText('');
      input.current?.focus();
      props.onSend(text.trim()).catch(error => {
        setText(text + latest.current);
        showError(error);
      });
    }
  }

  const platformProps = composerInputProps(send);
  return (
    <View style={styles.composer}>
      {mention !== undefined && (
        <MentionSuggestions
          scope={draftKey}
          typed={mention}
          people={props.people}
          findPeople={props.findPeople}
          onPick={({handle}) => {
            setText(completeMention(text, caret, handle));
            input.current?.focus();
          }}
        />
      )}
      {context && (
        <Row style={styles.context}>
          <View style={styles.quote}>
            <Text variant="label" color="accent" numberOfLines={1}>
              {context.title}
            </Text>
            <Text variant="small" color="muted" numberOfLines={1}>
              {context.text}
            </Text>
          </View>
          <IconButton
            icon="close"
            size={20}
            color="muted"
            label={t(`chat.compose.cancel.${context.kind}`)}
            onPress={context.onCancel}
          />
        </Row>
      )}
      <Row style={styles.line}>
        {props.leading}
        <Stack grow>
          <Input
            multiline
            ref={input}
            aria-label={label}
            placeholder={label}
            invalid={length > maxLength}
            value={text}
            onChangeText={next => {
              latest.current = next;
              setText(next);
              props.onTyping?.();
            }}
            onSelectionChange={({nativeEvent: {selection}}) =>
              setAfterCaret(Math.max(0, latest.current.length - selection.end))
            }
            {...platformProps}
            style={[styles.input, platformProps.style]}
          />
        </Stack>
        <IconButton
          icon={isEdit ? 'check' : 'send'}
          color="onBrand"
          label={t(isEdit ? 'common.save' : 'chat.compose.send')}
          disabled={!canSend}
          onPress={send}
          style={styles.send}
        />
      </Row>
      {length >= maxLength * COUNTER_SHOWS_AT && (
        <Text
          role="status"
          variant="caption"
          color={length > maxLength ? 'danger' : 'muted'}
          style={styles.counter}>
          {length > maxLength
            ? t('chat.compose.over', {count: length - maxLength})
            : t('chat.compose.left', {count: maxLength - length})}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors, space, radius, touch}) => ({
  composer: {
    borderTopWidth: hairline,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  context: {
    paddingTop: space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
  },
  quote: {
    flex: 1,
    paddingLeft: space.sm,
    borderLeftWidth: 3,
    borderColor: colors.accent,
  },
  line: {alignItems: 'flex-end', padding: space.sm},
  input: {minHeight: touch, maxHeight: 132, textAlignVertical: 'center'},
  send: {
    height: touch + 2,
    borderRadius: radius,
    backgroundColor: colors.brand,
  },
  counter: {
    paddingHorizontal: space.md,
    paddingBottom: space.xs,
    textAlign: 'right',
  },
}));
