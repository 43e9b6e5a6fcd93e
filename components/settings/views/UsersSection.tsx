import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { QueryContent } from '@/components/ui/QueryContent';
import { Section } from '@/components/ui/Section';
import { useSession } from '@/contexts/SessionContext';
import { formatNumber } from '@/lib/format/numbers';
import { joinDetails } from '@/lib/format/text';
import type { User } from '@/types/api';

import { useUsers } from '../data/useUsers';
import { EditUserDialog } from './EditUserDialog';
import { NewUserDialog } from './NewUserDialog';
import { roleOptions } from './roleOptions';
import { SectionScreen, type SectionScreenProps } from './SectionScreen';

export function UsersSection(props: SectionScreenProps) {
  const ownId = useSession().user.id;
  const usersQuery = useUsers();
  const [isAdding, setIsAdding] = useState(false);
  const [editedUser, setEditedUser] = useState<User>();

  return (
    <SectionScreen
      subtitle="Who can sign in"
      actions={<Button label="Add user" icon={Plus} onPress={() => setIsAdding(true)} />}
      {...props}
    >
      <QueryContent query={usersQuery}>
        {(users) =>
          roleOptions.map(({ value: role, label }) => {
            const members = users.filter((user) => user.role === role);
            return (
              members.length > 0 && (
                <Section key={role} title={joinDetails(`${label}s`, formatNumber(members.length))}>
                  {members.map((user) => (
                    <ListRow
                      key={user.id}
                      title={user.display_name}
                      subtitle={user.email}
                      icon={UserRound}
                      tone={user.active ? 'primary' : 'neutral'}
                      trailing={
                        user.id === ownId ? (
                          <Pill label="You" tone="primary" />
                        ) : (
                          !user.active && <Pill label="Deactivated" />
                        )
                      }
                      hasChevron
                      hasDivider
                      onPress={() => setEditedUser(user)}
                    />
                  ))}
                </Section>
              )
            );
          })
        }
      </QueryContent>
      {isAdding && <NewUserDialog onClose={() => setIsAdding(false)} />}
      {editedUser && <EditUserDialog user={editedUser} onClose={() => setEditedUser(undefined)} />}
    </SectionScreen>
  );
}
