import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ThoughtType } from "contracts/content";
import { lockThought, type ThoughtCursor } from "contracts/library";
import {
  hasPremiumBody,
  isInRange,
  type ListedThought,
  type ThoughtRange,
} from "src/domain/thoughts/thoughts";
import { networkChanged } from "src/redux/device/deviceSlice";
import type { LoadStatus } from "src/redux/rows/loadStatus";

export type FeedStatus = "refreshing" | "refreshFailed" | "loadingPage" | "pageFailed" | "idle";

interface FeedState {
  /** Null for all types. */
  type: ThoughtType | null;
  status: FeedStatus;
  /** The latest request. A response to any other is discarded. */
  requestId: string | null;
  /** Where the next page starts. Null after the last page, and without a server response. */
  nextCursor: ThoughtCursor | null;
}

interface ThoughtsState {
  /** After `failed`, the state holds the starter set and the cache is not written. */
  cacheStatus: LoadStatus;
  thoughtsById: Record<string, ListedThought>;
  /** The ids for which `getThought` has returned "not_found" since the launch. */
  notFoundIds: string[];
  feed: FeedState;
}

interface LoadedCache {
  status: "loaded" | "failed";
  thoughts: ListedThought[];
}

interface ReceivedRange {
  range: ThoughtRange;
  thoughts: ListedThought[];
}

const initialState: ThoughtsState = {
  cacheStatus: "loading",
  thoughtsById: {},
  notFoundIds: [],
  feed: { type: null, status: "refreshing", requestId: null, nextCursor: null },
};

function indexById(thoughts: ListedThought[]): Record<string, ListedThought> {
  return Object.fromEntries(thoughts.map((thought) => [thought.id, thought]));
}

const thoughtsSlice = createSlice({
  name: "thoughts",
  initialState,
  reducers: {
    thoughtCacheLoaded(state, { payload }: PayloadAction<LoadedCache>) {
      state.cacheStatus = payload.status;
      state.thoughtsById = indexById(payload.thoughts);
    },
    feedTypeChanged(state, { payload: type }: PayloadAction<ThoughtType | null>) {
      if (type !== state.feed.type) {
        state.feed = { ...initialState.feed, type };
      }
    },
    feedRequested({ feed }, { payload }: PayloadAction<Pick<FeedState, "requestId" | "status">>) {
      feed.requestId = payload.requestId;
      feed.status = payload.status;
    },
    feedRequestFailed({ feed }) {
      if (feed.status === "loadingPage") {
        feed.status = "pageFailed";
      } else {
        feed.status = "refreshFailed";
        feed.nextCursor = null;
      }
    },
    /** A known thought that lies in the range but was not listed has been withdrawn. */
    rangeReceived(state, { payload: { range, thoughts } }: PayloadAction<ReceivedRange>) {
      const otherThoughts = Object.values(state.thoughtsById).filter(
        (thought) => !isInRange(thought, range),
      );
      state.thoughtsById = indexById([...otherThoughts, ...thoughts]);
      state.feed.status = "idle";
      state.feed.nextCursor = range.endCursor;
    },
    thoughtReceived(state, { payload: thought }: PayloadAction<ListedThought>) {
      state.thoughtsById[thought.id] = thought;
    },
    thoughtNotFound(state, { payload: id }: PayloadAction<string>) {
      state.thoughtsById = indexById(
        Object.values(state.thoughtsById).filter((thought) => thought.id !== id),
      );
      state.notFoundIds.push(id);
    },
    premiumBodiesRemoved(state) {
      for (const thought of Object.values(state.thoughtsById)) {
        if (hasPremiumBody(thought)) {
          state.thoughtsById[thought.id] = lockThought(thought);
        }
      }
    },
  },
  extraReducers(builder) {
    builder.addCase(networkChanged, (state, { payload: { isOnline } }) => {
      if (!isOnline) {
        state.feed = { ...initialState.feed, type: state.feed.type };
      }
    });
  },
});

export const thoughtsReducer = thoughtsSlice.reducer;
export const {
  feedRequested,
  feedRequestFailed,
  feedTypeChanged,
  premiumBodiesRemoved,
  rangeReceived,
  thoughtCacheLoaded,
  thoughtNotFound,
  thoughtReceived,
} = thoughtsSlice.actions;
