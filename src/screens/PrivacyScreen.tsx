import type { ReactElement } from 'react';

import { Banner, type IconName, ListGroup, ListRow, Screen, Section } from '../components/ui';
import { useTranslations } from '../hooks/useTranslations';
import type { Translations } from '../i18n/locales/en';

interface Topic {
  name: keyof Translations['privacy']['topics'];
  icon: IconName;
}

const STORED_TOPICS: Topic[] = [
  { name: 'scooters', icon: 'albums-outline' },
  { name: 'settings', icon: 'options-outline' },
  { name: 'codes', icon: 'key-outline' },
  { name: 'wrongCodes', icon: 'time-outline' },
  { name: 'firmwareFiles', icon: 'hardware-chip-outline' },
  { name: 'rides', icon: 'navigate-outline' },
];

const SENT_TOPICS: Topic[] = [
  { name: 'firmwareCheck', icon: 'search-outline' },
  { name: 'firmwareDownload', icon: 'cloud-download-outline' },
  { name: 'crashReports', icon: 'bug-outline' },
];

export function PrivacyScreen(): ReactElement {
  const { privacy } = useTranslations();

  function renderTopic({ name, icon }: Topic): ReactElement {
    return <ListRow key={name} icon={icon} {...privacy.topics[name]} />;
  }

  return (
    <Screen title={privacy.title}>
      <Banner tone="success" icon="shield-checkmark-outline" {...privacy.summary} />
      <Section title={privacy.storedSection}>
        <ListGroup>{STORED_TOPICS.map(renderTopic)}</ListGroup>
      </Section>
      <Section title={privacy.sentSection}>
        <ListGroup>{SENT_TOPICS.map(renderTopic)}</ListGroup>
      </Section>
    </Screen>
  );
}
