import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatList, getFirstName } from '../../../domain/format/text';
import type { OwnSos } from '../../../domain/sos/ownSos';
import { useHasPlus } from '../../hooks/useHasPlus';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectTrustedContacts } from '../../store/slices/crewSlice';
import { sosContactsAdded } from '../../store/slices/sosSlice';
import { Badge, ListRow } from '../common';

const ROW = { icon: 'group-add', title: 'Alert trusted contacts' } as const;

interface AddContactsRowProps {
  sos: OwnSos;
}

/** Adds the trusted contacts to a public SOS that does not reach them yet. */
export function AddContactsRow({ sos }: AddContactsRowProps): ReactElement {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const dispatch = useAppDispatch();
  const hasPlus = useHasPlus();
  const contacts = useAppSelector(selectTrustedContacts);

  if (sos.request.includesContacts) {
    return <ListRow {...ROW} tone="warning" subtitle="Not sent yet. Still trying." />;
  }
  if (!hasPlus) {
    return (
      <ListRow
        {...ROW}
        subtitle="Reaches them at any distance"
        trailing={<Badge label="Plus" />}
        onPress={() => navigation.navigate('Upgrade', { feature: 'privateSos' })}
      />
    );
  }
  if (contacts.length === 0) {
    return (
      <ListRow {...ROW} subtitle="Choose them in Crew first" onPress={() => openTab('Crew')} />
    );
  }
  return (
    <ListRow
      {...ROW}
      subtitle={`Sends this SOS to ${formatList(contacts.map(({ displayName }) => getFirstName(displayName)))}`}
      onPress={() => dispatch(sosContactsAdded())}
    />
  );
}
