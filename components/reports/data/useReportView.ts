import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import type { FieldValue, ReportLayout, ReportSort, RunReportRequest } from '@/types/api';

export interface ReportGroup {
  key: FieldValue[];
  label: string;
}

interface ViewState {
  layout?: ReportLayout;
  group?: ReportGroup;
  sort?: ReportSort;
}

export interface ReportView {
  /** The request for what is on screen. */
  request: RunReportRequest;
  /** The group whose records are open. */
  group?: ReportGroup;
  setLayout: (layout: ReportLayout) => void;
  setSort: (sort: ReportSort) => void;
  openGroup: (group: ReportGroup) => void;
  closeGroup: () => void;
}

/** How the user is looking at a report: its layout, sort order and open group. */
export function useReportView(baseRequest: RunReportRequest): ReportView {
  const navigation = useNavigation();
  const [state, setState] = useState<ViewState>({});
  const { layout = baseRequest.layout ?? 'groups', group, sort } = state;
  const closeGroup = () => setState({});

  // An open group reads as a screen of its own, so the system's back action returns to the report.
  usePreventRemove(group !== undefined, ({ data: { action } }) =>
    action.type === 'GO_BACK' || action.type === 'POP' ? closeGroup() : navigation.dispatch(action),
  );

  return {
    request: { ...baseRequest, layout: group ? 'records' : layout, group_key: group?.key, sort },
    group,
    setLayout: (nextLayout) => setState({ layout: nextLayout }),
    setSort: (nextSort) => setState({ ...state, sort: nextSort }),
    openGroup: (nextGroup) => setState({ group: nextGroup }),
    closeGroup,
  };
}
