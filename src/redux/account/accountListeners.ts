import { noticeChanged } from "src/redux/account/accountSlice";
import { leaveDeletedAccount } from "src/redux/account/deleteAccount";
import { loadLinkRequest, receiveInitialUrl, receiveUrl } from "src/redux/account/emailLinks";
import { firstFrameRendered } from "src/redux/launch/launchSlice";
import { addAppListener, type AppThunk } from "src/redux/storeTypes";
import { deletedAccountFound } from "src/redux/sync/syncSlice";
import type { Unsubscribe } from "src/services/Unsubscribe";

export function startAccountListeners(): AppThunk<Unsubscribe[]> {
  return (dispatch, _getState, { links, logger }) => [
    links.addUrlListener((url) => {
      dispatch(receiveUrl(url)).catch((error: unknown) => logger.logError(error));
    }),
    dispatch(
      addAppListener({
        actionCreator: firstFrameRendered,
        effect: () => dispatch(loadLinkRequest()),
      }),
    ),
    dispatch(
      addAppListener({
        actionCreator: firstFrameRendered,
        effect(_action, listener) {
          // The action repeats after local data is cleared, while the launch URL stays the same.
          listener.unsubscribe();
          return dispatch(receiveInitialUrl());
        },
      }),
    ),
    dispatch(
      addAppListener({
        actionCreator: deletedAccountFound,
        async effect() {
          await dispatch(leaveDeletedAccount());
          dispatch(noticeChanged("accountDeleted"));
        },
      }),
    ),
  ];
}
