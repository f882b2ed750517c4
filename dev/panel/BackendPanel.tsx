import { signIn } from '@stopfolio/core/account/joinAccount';
import { AppText } from '@stopfolio/mobile/src/components/AppText';
import { ChipField } from '@stopfolio/mobile/src/components/ChipField';
import { Notice } from '@stopfolio/mobile/src/components/Notice';
import { PillButton } from '@stopfolio/mobile/src/components/PillButton';
import { Section } from '@stopfolio/mobile/src/components/Section';
import { SwitchRow } from '@stopfolio/mobile/src/components/SwitchRow';
import { useAction } from '@stopfolio/mobile/src/hooks/useAction';
import {
  useAccountClients,
  useAccountState,
} from '@stopfolio/mobile/src/features/account/useAccount';
import { useServices } from '@stopfolio/mobile/src/services/useServices';
import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import type { ReactNode } from 'react';
import { SWITCHES_PATH, type ServerSwitches } from '../server/serverSwitches';
import { TEST_LOGIN } from '../server/testLogin';

const DELAY_OPTIONS = [0, 1, 5, 30].map(seconds => ({
  value: seconds * 1000,
  label: seconds === 0 ? 'None' : `${seconds} s`,
}));
const REFUSAL_OPTIONS = [0, 401, 429, 500, 503].map(value => ({
  value,
  label: value === 0 ? 'Off' : String(value),
}));

export function BackendPanel(): ReactNode {
  const url = `${useServices().apiClient.getServerOrigin()}${SWITCHES_PATH}`;
  const clients = useAccountClients();
  const state = useAccountState();
  const {
    data: switches,
    isError,
    refetch,
  } = useQuery({
    queryKey: [url],
    queryFn: async () => (await axios.get<ServerSwitches>(url)).data,
  });
  const updateSwitches = useAction(async (patch: Partial<ServerSwitches>) => {
    await axios.put(url, { ...switches, ...patch });
    await refetch();
  });
  const signInAsTester = useAction(
    () => signIn(clients, { ...TEST_LOGIN, mergesLocalData: true }),
    'account',
  );
  return (
    <Section title="Backend">
      {state.status === 'signedIn' ? (
        <Notice tone="accent" message={`Signed in as ${state.email}`} />
      ) : (
        <PillButton variant="tinted" label="Use the test login" onPress={signInAsTester} />
      )}
      <AppText
        selectable
        variant="caption">{`${TEST_LOGIN.email} / ${TEST_LOGIN.password}`}</AppText>
      {isError && <Notice tone="warning" message={`No development server answers at ${url}`} />}
      {switches && (
        <>
          <SwitchRow
            title="Server offline"
            value={switches.isOffline}
            onChange={isOffline => updateSwitches({ isOffline })}
          />
          <ChipField
            label="Response delay"
            options={DELAY_OPTIONS}
            value={switches.delayMs}
            onChange={delayMs => updateSwitches({ delayMs })}
          />
          <ChipField
            label="Refuse requests with"
            options={REFUSAL_OPTIONS}
            value={switches.refusalStatus ?? 0}
            onChange={status => updateSwitches({ refusalStatus: status || null })}
          />
        </>
      )}
    </Section>
  );
}
