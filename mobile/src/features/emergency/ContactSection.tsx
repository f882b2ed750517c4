import { buildPhoneUrl } from '@stopfolio/core/cards/contactUrls';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Section } from '../../components/Section';
import { useOpenUrl } from '../../hooks/useOpenUrl';

export interface ContactRowProps {
  label: string;
  phone: string;
  email?: string;
  /** Shown under the label. */
  children?: ReactNode;
}

export interface ContactSectionProps {
  title: string;
  trailing?: ReactNode;
  contacts: ContactRowProps[];
}

export function ContactSection({ contacts, ...sectionProps }: ContactSectionProps): ReactNode {
  return contacts.length === 0 ? null : (
    <Section {...sectionProps}>
      <Panel isList>
        {contacts.map((contact, index) => (
          <ContactRow key={index} {...contact} />
        ))}
      </Panel>
    </Section>
  );
}

/** Tapping the row calls the number. */
export function ContactRow({ label, phone, email, children }: ContactRowProps): ReactNode {
  const { t } = useTranslation('emergency');
  const openUrl = useOpenUrl();
  const url = buildPhoneUrl(phone);
  return (
    <ListRow
      icon={url ? Phone : UserRound}
      tone={url ? 'accent' : 'neutral'}
      title={label || phone}
      trailing={null}
      {...(url && {
        'aria-label': t('call', { name: label, number: phone }),
        onPress: () => openUrl(url),
      })}>
      {children}
      {label ? (
        <AppText variant="code" color="textSecondary">
          {phone || email}
        </AppText>
      ) : null}
    </ListRow>
  );
}
