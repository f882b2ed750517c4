import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { ModalSheet, runAfterSheetCloses } from '../ModalSheet';
import { PillButton, type PillButtonProps } from '../PillButton';

export interface Question<Answer> {
  title: string;
  message: string;
  /** Shown under the message, such as a list of what is affected. */
  details?: ReactNode;
  choices: { value: Answer; label: string; variant?: PillButtonProps['variant'] }[];
  cancelLabel?: string;
}

export interface QuestionPrompt {
  /** The caller renders this. */
  questionSheet: ReactNode;
  /** Resolves to the chosen value, or to null when the user cancels. */
  askQuestion: <Answer extends string>(question: Question<Answer>) => Promise<Answer | null>;
}

export function useQuestion(): QuestionPrompt {
  const { t } = useTranslation();
  const [questionSheet, setQuestionSheet] = useState<ReactNode>(null);

  function askQuestion<Answer extends string>({
    title,
    message,
    details,
    choices,
    cancelLabel,
  }: Question<Answer>): Promise<Answer | null> {
    return new Promise(resolve => {
      const resolveQuestion = (answer: Answer | null): void => {
        setQuestionSheet(null);
        runAfterSheetCloses(() => resolve(answer));
      };
      setQuestionSheet(
        <ModalSheet
          title={title}
          onClose={() => resolveQuestion(null)}
          footer={
            <>
              {choices.map(({ value, ...buttonProps }) => (
                <PillButton key={value} {...buttonProps} onPress={() => resolveQuestion(value)} />
              ))}
              <PillButton
                variant="outlined"
                label={cancelLabel ?? t('cancel')}
                onPress={() => resolveQuestion(null)}
              />
            </>
          }>
          <AppText color="textSecondary">{message}</AppText>
          {details}
        </ModalSheet>,
      );
    });
  }

  return { questionSheet, askQuestion };
}
