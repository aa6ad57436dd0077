import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';

import type { SectionDay } from '@domain/weekSections';
import { DAY_PARTS } from '@schemas/calendar';
import type { Wrapper } from '@schemas/wrapper';

import { useCurrentWeekInteractions } from './useCurrentWeekInteractions';
import { useWrapperActions } from './useWrapperActions';

interface WrapperAction {
  name: string;
  label: string;
  isAvailable: boolean;
  run: () => unknown;
}

/** The screen reader's alternatives to dragging, holding and swiping a wrapper. */
export function useWrapperAccessibilityActions(
  wrapper: Wrapper,
  { day, wrappers, isToday, isReadOnly }: SectionDay
): Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  const { t } = useTranslation();
  const { expandDay } = useCurrentWeekInteractions();
  const { moveWrapper, deleteWrapper } = useWrapperActions();
  const partWrappers = wrappers.filter(({ part }) => part === wrapper.part);
  const index = partWrappers.indexOf(wrapper);

  const allActions: WrapperAction[] = [
    ...DAY_PARTS.map(part => ({
      name: `moveTo:${part}`,
      label: t('currentWeek.action.moveToPart', { part: t(`common.dayPart.${part}`) }),
      isAvailable: isToday && part !== wrapper.part,
      run: () => moveWrapper(wrapper, { part }),
    })),
    {
      name: 'moveEarlier',
      label: t('currentWeek.action.moveEarlier'),
      isAvailable: isToday && index > 0,
      run: () => moveWrapper(wrapper, { part: wrapper.part, index: index - 1 }),
    },
    {
      name: 'moveLater',
      label: t('currentWeek.action.moveLater'),
      isAvailable: isToday && index < partWrappers.length - 1,
      run: () => moveWrapper(wrapper, { part: wrapper.part, index: index + 1 }),
    },
    {
      name: 'expandDay',
      label: t('currentWeek.day.expand'),
      isAvailable: true,
      run: () => expandDay(day),
    },
    {
      name: 'delete',
      label: t('currentWeek.action.delete'),
      isAvailable: !isReadOnly,
      run: () => deleteWrapper(wrapper),
    },
  ];
  const actions = allActions.filter(action => action.isAvailable);

  return {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.run(),
  };
}
