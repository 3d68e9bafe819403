import { createApi } from '@reduxjs/toolkit/query/react';
import { queryById } from '../defineQuery.js';

async function readFromStore({ queryId, argument }, { extra }) {
  try {
    const data = await extra.currentStore().read(queryById(queryId), argument);
    return { data: data ?? null };
  } catch ({ message, cause }) {
    return { error: { message, detail: cause?.message } };
  }
}

/** What screens have asked for, kept only while one is showing it. */
export const queryCache = createApi({
  reducerPath: 'queries',
  baseQuery: readFromStore,
  keepUnusedDataFor: 0,
  tagTypes: ['records'],
  endpoints: build => ({
    read: build.query({
      query: request => request,
      providesTags: (_data, _error, { queryId }) =>
        tagsFor(queryById(queryId).types),
    }),
  }),
});

const tagsFor = types => types.map(id => ({ type: 'records', id }));

export const recordsChanged = types =>
  queryCache.util.invalidateTags(tagsFor(types));
