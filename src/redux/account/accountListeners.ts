import { loadLinkRequest, receiveInitialUrl, receiveUrl } from "src/redux/account/emailLinks";
import { firstFrameRendered } from "src/redux/launch/launchSlice";
import { addAppListener, type AppThunk } from "src/redux/storeTypes";
import type { Unsubscribe } from "src/services/Unsubscribe";

/**
 * The first frame repeats with the same URL after local data is cleared, and with another URL when
 * a link starts a new Android activity in this process, which delivers no URL event.
 */
function startInitialUrlListener(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { links }) => {
    let previousUrl: string | null = null;
    return dispatch(
      addAppListener({
        actionCreator: firstFrameRendered,
        async effect() {
          const url = await links.getInitialUrl();
          if (url !== null && url !== previousUrl) {
            previousUrl = url;
            await dispatch(receiveInitialUrl(url));
          }
        },
      }),
    );
  };
}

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
    dispatch(startInitialUrlListener()),
  ];
}
