import { capitalizeText } from '@lapidex/domain';
import axios from 'axios';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { Chip } from '@/components/ui/Chip';
import { type ServerSwitches, serverSwitchesSchema, SWITCHES_PATH } from '../server/shared/serverSwitches';
import { MenuSection } from './MenuSection';

const SWITCH_NAMES = ['slow', 'offline', 'refusing'] as const;

/** Applies `changes`, and resolves to the values of all switches. */
async function putSwitches(backendUrl: string, changes: Partial<ServerSwitches>): Promise<ServerSwitches> {
  const response = await axios.put(backendUrl + SWITCHES_PATH, changes);
  return serverSwitchesSchema.parse(response.data);
}

export function ServerControls({ backendUrl }: { backendUrl: string }): ReactElement {
  const [{ switches, hasFailed }, setResult] = useState<{ switches?: ServerSwitches; hasFailed?: boolean }>(
    {},
  );

  const updateSwitches = useCallback(
    (changes: Partial<ServerSwitches>) => {
      putSwitches(backendUrl, changes).then(
        (updatedSwitches) => setResult({ switches: updatedSwitches }),
        () => setResult({ hasFailed: true }),
      );
    },
    [backendUrl],
  );

  useEffect(() => updateSwitches({}), [updateSwitches]);

  return (
    <MenuSection
      title="Server"
      description={
        hasFailed ? `${backendUrl} is unreachable.` : `These affect every client of ${backendUrl}.`
      }
    >
      {switches &&
        SWITCH_NAMES.map((name) => (
          <Chip
            key={name}
            role="checkbox"
            label={capitalizeText(name)}
            isSelected={switches[name]}
            onPress={() => updateSwitches({ [name]: !switches[name] })}
          />
        ))}
    </MenuSection>
  );
}
