import { createSelector } from "@reduxjs/toolkit";

import { getDailyVerse } from "src/domain/verses";
import { selectDayIndex } from "src/redux/device/deviceSlice";
import { selectTranslation } from "src/redux/settings/settingsSlice";

export const selectDailyVerse = createSelector([selectDayIndex, selectTranslation], getDailyVerse);
