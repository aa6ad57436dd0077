import Fuse from 'fuse.js';
import moment from 'moment';
import { z } from 'zod';

import { getEndedPauses } from '@domain/pauses';
import { getAllWrappers } from '@domain/wrapperHistory';
import { buildWrapper } from '@domain/wrappers';
import { charmSchema } from '@schemas/charm';
import { cravingPauseSchema } from '@schemas/cravingPause';
import type { Journal } from '@schemas/journal';
import { packSchema } from '@schemas/pack';
import { settingsSchema } from '@schemas/settings';
import { wrapperInputSchema } from '@schemas/tag';
import { vowSchema } from '@schemas/vow';
import { type Wrapper, wrapperSchema } from '@schemas/wrapper';
import { createFakeClock } from '@test/fakes/fakeClock';
import { createFakeStorage } from '@test/fakes/fakeStorage';

import { measureMean, measureMilliseconds, type Sample } from './timing';
import { LOCAL_TIME, MISSPELLED_QUERIES, SAVED_WRAPPERS, TYPED_QUERIES } from './workload';

// The usual design: one JSON value per collection, read at launch and rewritten on each save.
const COLLECTION_SCHEMAS = {
  settings: settingsSchema,
  wrappers: z.array(wrapperSchema),
  packs: z.array(packSchema.extend({ wrapperIds: z.array(z.string()) })),
  pauses: z.array(cravingPauseSchema),
  vows: z.array(vowSchema),
  charms: z.array(charmSchema),
};

export function serializeBaseline(
  journal: Journal
): Record<keyof typeof COLLECTION_SCHEMAS, string> {
  const packs = journal.packs.map(pack => ({
    ...pack,
    wrapperIds: journal.archivedWrappers[pack.id]?.map(wrapper => wrapper.id),
  }));
  return {
    settings: JSON.stringify(journal.settings),
    wrappers: JSON.stringify(getAllWrappers(journal)),
    packs: JSON.stringify(packs),
    pauses: JSON.stringify(getEndedPauses(journal)),
    vows: JSON.stringify(journal.vows),
    charms: JSON.stringify(journal.charms),
  };
}

export async function sampleBaselineStorage(
  entries: Record<string, string>
): Promise<Sample<'launch' | 'save'>> {
  const storage = createFakeStorage(entries);
  const clock = createFakeClock(LOCAL_TIME);
  const collections: Record<string, unknown> = {};

  const launch = await measureMilliseconds(async () => {
    for (const [key, schema] of Object.entries(COLLECTION_SCHEMAS)) {
      collections[key] = schema.parse(JSON.parse((await storage.getItem(key)) ?? ''));
    }
  });
  let wrappers = collections.wrappers as Wrapper[];
  const save = await measureMean(SAVED_WRAPPERS, input => {
    const wrapper = buildWrapper(
      'id',
      wrapperInputSchema.parse(input),
      clock.getLocalDateTime(),
      []
    );
    wrappers = [...wrappers, wrapper];
    return storage.setItem('wrappers', JSON.stringify(wrappers));
  });
  return { launch, save };
}

/** Default fuse.js over one document per pack, with array fields. */
export async function sampleBaselineSearch(
  journal: Journal
): Promise<Sample<'keystroke' | 'suggestion'>> {
  const documents = journal.packs.map(pack => {
    const wrappers = journal.archivedWrappers[pack.id] ?? [];
    return {
      tags: wrappers.map(wrapper => wrapper.tag),
      flavours: wrappers.map(wrapper => wrapper.flavour),
      shapes: wrappers.map(wrapper => wrapper.shape),
      months: [pack.weekStart, pack.weekEnd].map(day => moment.utc(day).format('MMMM')),
    };
  });
  const fuse = new Fuse(documents, { keys: ['tags', 'flavours', 'shapes', 'months'] });
  return {
    keystroke: await measureMean(TYPED_QUERIES, query => fuse.search(query)),
    suggestion: await measureMean(MISSPELLED_QUERIES, query => fuse.search(query)),
  };
}
