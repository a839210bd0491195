import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';

import { useTranslation } from '@/i18n';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Txt } from './Txt';
import { ConfirmContext, type Confirm, type Question } from './useConfirm';

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [question, setQuestion] = useState<Question | null>(null);
  const settle = useRef<(agreed: boolean) => void>(null);

  const confirm = useCallback<Confirm>((next) => {
    // A question that is replaced counts as declined, so that no caller waits for ever.
    settle.current?.(false);
    setQuestion(next);
    return new Promise((resolve) => {
      settle.current = resolve;
    });
  }, []);

  const answer = (agreed: boolean): void => {
    setQuestion(null);
    settle.current?.(agreed);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && (
        <Dialog
          title={question.title}
          onClose={() => answer(false)}
          footer={
            <>
              <Button
                grow
                variant="secondary"
                label={question.cancel ?? t('common.cancel')}
                onPress={() => answer(false)}
              />
              <Button
                grow
                variant={question.danger ? 'danger' : 'primary'}
                label={question.action}
                onPress={() => answer(true)}
              />
            </>
          }
        >
          {question.message ? <Txt tone="quiet">{question.message}</Txt> : null}
        </Dialog>
      )}
    </ConfirmContext>
  );
}
