import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ModalSheet } from '../../components/ModalSheet';
import { PillButton } from '../../components/PillButton';

export function TermsButton(): ReactNode {
  const { t } = useTranslation('pro');
  const [isOpen, setIsOpen] = useState(false);
  const paragraphs = [t('terms.license'), t('plans.terms'), t('terms.data'), t('terms.accuracy')];
  return (
    <>
      <PillButton variant="text" label={t('terms.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ModalSheet title={t('terms.title')} onClose={() => setIsOpen(false)}>
          {paragraphs.map(text => (
            <AppText key={text} color="textSecondary">
              {text}
            </AppText>
          ))}
        </ModalSheet>
      )}
    </>
  );
}
