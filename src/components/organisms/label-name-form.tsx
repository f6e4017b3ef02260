import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/button';
import { SheetHeader } from '@/components/molecules/sheet-header';
import { TextField } from '@/components/molecules/text-field';
import { useAction } from '@/hooks/use-action';
import { useErrorMessage } from '@/hooks/use-error-message';
import type { LabelKind } from '@/lib/labels/label';
import { normalizeLabelName, validateLabelName } from '@/lib/labels/label-names';
import { MAX_LABEL_LENGTH } from '@/lib/limits';
import { countCharacters } from '@/lib/text/length';
import { getErrorCode } from '@/services/coded-error';

const TAG_SEPARATOR = /[,、，]|\s(?=#)/;

interface LabelNameFormProps {
  kind: LabelKind;
  title: string;
  submitLabel: string;
  initialName?: string;
  /** Reads "travel, q3" and "#travel #q3" as two names. */
  acceptsSeveral?: boolean;
  /** Receives at least one valid name. A rejection is shown beside the field. */
  onSubmit(names: [string, ...string[]]): unknown;
  renderSuggestions?(input: string): ReactNode;
}

/** The content of a sheet that asks for the name of a category or tag. */
export function LabelNameForm({
  kind,
  title,
  submitLabel,
  initialName = '',
  acceptsSeveral = false,
  onSubmit,
  renderSuggestions,
}: LabelNameFormProps): ReactElement {
  const { t } = useTranslation();
  const runAction = useAction();
  const getErrorMessage = useErrorMessage();
  const [input, setInput] = useState(initialName);
  const [submitError, setSubmitError] = useState<string | null>(null);

  const maxLength = MAX_LABEL_LENGTH[kind];
  const [firstName = '', ...otherNames] = (acceptsSeveral ? input.split(TAG_SEPARATOR) : [input])
    .map((part) => normalizeLabelName(kind, part))
    .filter(Boolean);
  const errorCode = [firstName, ...otherNames]
    .map((name) => validateLabelName(kind, name))
    .find(Boolean);
  const validationError = errorCode ? t(`labels.errors.${errorCode}`, { maxLength }) : null;

  async function submitNames(): Promise<void> {
    if (validationError) return setSubmitError(validationError);
    try {
      await onSubmit([firstName, ...otherNames]);
    } catch (error) {
      const isTaken = getErrorCode(error) === 'labelNameTaken';
      setSubmitError(isTaken ? t(`labels.${kind}.nameTaken`) : getErrorMessage(error));
    }
  }

  return (
    <>
      <SheetHeader title={title} />
      <TextField
        label={t(`labels.${kind}.name`)}
        background="background"
        placeholder={acceptsSeveral ? t('labels.severalPlaceholder') : undefined}
        value={input}
        onChangeText={(text) => {
          setInput(text);
          setSubmitError(null);
        }}
        hint={t('common.characterCount', {
          length: countCharacters(otherNames.at(-1) ?? firstName),
          maxLength,
        })}
        error={errorCode === 'labelNameTooLong' ? validationError : submitError}
        autoFocus
        autoCapitalize={kind === 'tag' ? 'none' : 'sentences'}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => runAction(submitNames)}
      />
      {renderSuggestions?.(input)}
      <Button label={submitLabel} onPress={() => runAction(submitNames)} />
    </>
  );
}
