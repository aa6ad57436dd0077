import { useState } from 'react';

import { listSectionDays, type SectionDay, type WeekSections } from '@domain/weekSections';
import { useFeedback } from '@hooks/useFeedback';
import type { Day } from '@schemas/calendar';

interface ExpandedDay {
  /** The day that was expanded last. It stays set after a collapse, for the closing animation. */
  expandedDay: SectionDay | undefined;
  isExpanded: boolean;
  expandDay: (day: Day) => void;
  collapseDay: () => void;
}

export function useExpandedDay(sections: WeekSections): ExpandedDay {
  const playFeedback = useFeedback();
  const [selectedDay, setSelectedDay] = useState<Day | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const expandedDay = listSectionDays(sections).find(({ day }) => day === selectedDay);

  // The list closes when its last wrapper is deleted or packed.
  if (isExpanded && !expandedDay?.wrappers.length) {
    setIsExpanded(false);
  }

  function expandDay(day: Day): void {
    playFeedback('dayExpanded');
    setSelectedDay(day);
    setIsExpanded(true);
  }

  return { expandedDay, isExpanded, expandDay, collapseDay: () => setIsExpanded(false) };
}
