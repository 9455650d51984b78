import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';

const SAVE_SENDER_STEP = {
  title: 'Save the sender',
  subtitle: 'Open the test text and add its sender to your contacts.',
};

const IOS_STEPS = [
  SAVE_SENDER_STEP,
  {
    title: 'Turn on Emergency Bypass',
    subtitle: 'In that contact, tap Edit, then Text Tone.',
  },
  {
    title: 'Allow Pipit in each Focus',
    subtitle: 'In Settings, tap Focus, choose one, and add Pipit under Apps.',
  },
];

const ANDROID_STEPS = [
  SAVE_SENDER_STEP,
  {
    title: 'Star that contact',
    subtitle:
      'In Do Not Disturb settings, allow messages from starred contacts.',
  },
  {
    title: 'Let Pipit’s SOS through',
    subtitle:
      'In Pipit’s notification settings, tap SOS and turn on Override Do Not Disturb.',
  },
];

export function SosTestDoNotDisturb(): ReactNode {
  const steps = Platform.OS === 'android' ? ANDROID_STEPS : IOS_STEPS;
  return (
    <Section
      title="Hear it in Do Not Disturb"
      footnote="Each guardian and contact sets this up on their own phone."
    >
      <ListCard>
        {steps.map((step, index) => (
          <ListRow
            key={step.title}
            icon={String(index + 1)}
            tone="info"
            {...step}
          />
        ))}
      </ListCard>
    </Section>
  );
}
