import { formatPhoneNumber } from '@pipit/domain/input/phoneNumber';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Ear from 'lucide-react-native/icons/ear';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { HeroIcon } from '../../components/HeroIcon';
import { Introduction } from '../../components/Introduction';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Spinner } from '../../components/Spinner';
import type { Listen } from '../../hooks/map/useListen';
import { useProfile } from '../../hooks/useSession';

interface ListenSheetProps {
  nickname: string;
  listen: Listen;
}

interface StageProps extends ListenSheetProps {
  phoneNumber: string;
}

export function ListenSheet(props: ListenSheetProps): ReactNode {
  const { phoneE164 } = useProfile();
  const Stage = props.listen.stage === 'confirmation' ? Confirmation : Progress;
  return (
    <Sheet onClose={props.listen.closeSheet}>
      {phoneE164 ? (
        <Stage {...props} phoneNumber={formatPhoneNumber(phoneE164)} />
      ) : (
        <PhoneNumberPrompt {...props} />
      )}
    </Sheet>
  );
}

function PhoneNumberPrompt({ nickname, listen }: ListenSheetProps): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <Introduction
        image={<HeroIcon icon={Smartphone} />}
        title="Add your phone number"
        message={`To let you listen, ${nickname}’s watch calls your phone, so we need your number first.`}
      />
      <Button
        label="Add my number"
        onPress={() => navigation.navigate('PhoneNumber')}
      />
      <Button
        label="Cancel"
        variant="plain"
        isCompact
        onPress={listen.closeSheet}
      />
    </>
  );
}

function Confirmation({
  nickname,
  phoneNumber,
  listen,
}: StageProps): ReactNode {
  return (
    <>
      <Introduction
        image={<HeroIcon icon={Ear} />}
        title={`Listen around ${nickname}?`}
        message={`The watch will silently call your phone. Answer to hear what’s around ${nickname}.`}
      />
      <ListCard isInset>
        <ListRow
          icon={PhoneIncoming}
          tone="info"
          title={phoneNumber}
          subtitle="Your verified number"
        />
        <ListRow
          icon={Users}
          tone="info"
          title="Guardians can see this"
          subtitle="It’s saved in the family activity log"
        />
      </ListCard>
      <Button label="Call my phone" onPress={listen.requestCall} />
      <Button
        label="Cancel"
        variant="plain"
        isCompact
        onPress={listen.closeSheet}
      />
    </>
  );
}

function Progress({ nickname, phoneNumber, listen }: StageProps): ReactNode {
  const isCalling = listen.stage === 'calling';
  return (
    <>
      {isCalling ? (
        <Introduction
          image={<HeroIcon icon={PhoneIncoming} tone="success" />}
          title="Calling your phone"
          message={`Answer to hear what’s around ${nickname}. Hang up when you’re done.`}
        />
      ) : (
        <Introduction
          image={<HeroIcon icon={Ear} />}
          title="Asking the watch"
          message="This can take up to a minute. Keep your phone close by."
        />
      )}
      <ListCard isInset>
        <ListRow
          icon={isCalling ? Check : Watch}
          tone={isCalling ? 'success' : 'info'}
          title="Requested"
          subtitle={
            isCalling ? 'The watch has your request' : 'Waiting for the watch'
          }
          accessory={!isCalling && <Spinner />}
        />
        <ListRow
          icon={PhoneIncoming}
          tone={isCalling ? 'success' : 'info'}
          title={phoneNumber}
          subtitle={isCalling ? 'Should ring in a moment' : 'Will ring next'}
        />
      </ListCard>
      <Button
        label={isCalling ? 'Done' : 'Close'}
        variant="tinted"
        onPress={listen.closeSheet}
      />
    </>
  );
}
