import { View } from 'react-native';

import { buildOptionalDetail, DetailGrid } from '@/components/ui/DetailGrid';
import { formatDate } from '@/lib/format/dates';
import type { Component } from '@/types/api';

import { ComponentRow } from './ComponentRow';

export function ComponentDetails({ component }: { component: Component }) {
  const hasDetails = !!(component.make || component.supplier || component.installed_on);
  return (
    <View>
      <ComponentRow component={component} />
      {hasDetails && (
        <DetailGrid
          details={[
            buildOptionalDetail('Make', component.make),
            buildOptionalDetail('Supplier', component.supplier),
            buildOptionalDetail('Installed', component.installed_on && formatDate(component.installed_on)),
          ]}
        />
      )}
    </View>
  );
}
