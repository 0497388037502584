import { searchVenues, type VenueSearchResults } from "@squadsheet/domain";
import {
  Button,
  flattenSections,
  IconButton,
  ListRow,
  ListScreen,
  RowFrame,
  RowGroup,
  SectionHeader,
  type SectionListItem,
  TextButton,
} from "@squadsheet/ui";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { ScreenHeader } from "../../../navigation/screen-header";
import { useAppStore } from "../../../store";
import { useVenueIndex } from "../geo-asset-queries";
import { LocationFailureBanner } from "../location-failure-banner";
import { PickerMap } from "./picker-map";
import { SearchBox } from "./search-box";
import { SearchStatus } from "./search-status";
import { useSubmitPick } from "./use-submit-pick";
import { useVenueSelection, type VenueSelection } from "./use-venue-selection";
import { getOptionKey, type VenueOption } from "./venue-option";
import { VenueRow } from "./venue-row";

export type VenuePickerParams = {
  /** The `VenueField` that receives the pick. */
  fieldId?: string;
  venueId?: string;
  teamId?: string;
};

type PickerItem = SectionListItem<keyof VenueSearchResults, VenueOption>;

function useSearchResults(query: string, origin: VenueSelection["origin"]): VenueSearchResults {
  const venues = useAppStore((state) => state.venues);
  const { data: index } = useVenueIndex();
  return useMemo(
    () => searchVenues(query, { savedVenues: Object.values(venues), index, origin }),
    [query, venues, index, origin],
  );
}

export function VenuePickerScreen({ fieldId, venueId, teamId }: VenuePickerParams): ReactElement {
  const { t } = useTranslation("venues");
  const [queryInput, setQueryInput] = useState("");
  const query = useDeferredValue(queryInput.trim());
  const selection = useVenueSelection(venueId, teamId);
  const { location } = selection;
  const { saved, listed } = useSearchResults(query, selection.origin);
  const options = [...saved, ...listed];
  // During a search for another venue, the button must not offer the earlier selection.
  const usableOption = query === "" ? selection.selectedOption : options.find(selection.isSelected);
  const submitPick = useSubmitPick(fieldId);

  function openEditor(): void {
    router.navigate({ pathname: "/venues/new", params: { fieldId, name: query } });
  }

  function renderItem({ item, index }: { item: PickerItem; index: number }): ReactElement {
    if (item.type === "row") {
      return (
        <RowFrame isFirst={item.isFirst} isLast={item.isLast}>
          <VenueRow option={item.row} selection={selection} />
        </RowFrame>
      );
    }
    const canClear = index === 0 && Boolean(venueId);
    return (
      <SectionHeader
        title={t(`picker.sections.${item.section}`)}
        trailing={
          canClear && (
            <TextButton label={t("picker.clear")} isCompact onPress={() => submitPick(null)} />
          )
        }
      />
    );
  }

  return (
    <>
      <ScreenHeader
        title={t("picker.title")}
        action={<IconButton icon={Plus} label={t("editor.newTitle")} onPress={openEditor} />}
      />
      <ListScreen
        data={flattenSections<keyof VenueSearchResults, VenueOption>(
          [
            ["saved", saved],
            ["listed", listed],
          ],
          getOptionKey,
        )}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        listHeader={
          <>
            <SearchBox query={queryInput} onChange={setQueryInput} />
            <PickerMap options={options} selection={selection} />
            {location.failure && <LocationFailureBanner failure={location.failure} />}
            <SearchStatus query={query} resultCount={options.length} />
          </>
        }
        listFooter={
          <RowGroup>
            <ListRow
              icon={Plus}
              tone="primary"
              title={t("picker.add")}
              subtitle={t("picker.addHint")}
              onPress={openEditor}
            />
          </RowGroup>
        }
        footer={
          usableOption && (
            <Button
              label={t("picker.use", { name: usableOption.name })}
              onPress={() => submitPick(usableOption)}
            />
          )
        }
      />
    </>
  );
}
