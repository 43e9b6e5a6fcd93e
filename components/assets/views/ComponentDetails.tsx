import { View } from 'react-native';

import { DetailGrid } from '@/components/ui/DetailGrid';
import { formatDate } from '@/lib/format/dates';
import type { Component } from '@/types/api';

import { ComponentRow } from './ComponentRow';

export function ComponentDetails({ component }: { component: Component }) {
  const values = {
    Make: component.make,
    Supplier: component.supplier,
    Installed: component.installed_on && formatDate(component.installed_on),
  };
  return (
    <View>
      <ComponentRow component={component} />
      <DetailGrid
        details={Object.entries(values).map(([label, value]) =>
          value ? { label, value } : { label, value: 'Not set', color: 'tertiary' },
        )}
      />
    </View>
  );
}
