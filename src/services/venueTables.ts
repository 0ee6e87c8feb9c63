import type { ListName } from '@/features/venue-file/problem';
import { backend } from '@/lib/backend';
import { readPages, type Caller, type Reading, type Row } from '@/lib/database';

/** Where each list of a location lives. Columns are renamed to the venue file's fields. */
export const TABLES = {
  categories: {
    table: 'categories',
    columns: 'key,label,icon,sortOrder:sort_order',
    pageRows: 1000,
  },
  buildings: { table: 'buildings', columns: 'name', pageRows: 1000 },
  floors: {
    table: 'floors',
    columns: 'buildingId:building_id,level,label,mapLayerRef:map_layer_ref',
    pageRows: 1000,
  },
  // Plans and news are large rows, and each page must arrive within the timeout on a weak signal.
  mapLayers: { table: 'map_layers', columns: 'geojson', pageRows: 5 },
  spaces: {
    table: 'spaces',
    columns: `floorId:floor_id,name,categoryId:category_id,landmark,lat,lon,isLandmark:is_landmark,
      profile,code,aliases,accessible,isEntrance:is_entrance`,
    pageRows: 1000,
  },
  graphNodes: {
    table: 'graph_nodes',
    columns: 'floorId:floor_id,lat,lon,spaceId:space_id',
    pageRows: 1000,
  },
  graphEdges: {
    table: 'graph_edges',
    columns: `from:from_node_id,to:to_node_id,lengthM:length_m,kind,accessible,
      crossFloor:cross_floor,oneWay:one_way,closed`,
    pageRows: 1000,
  },
  newsItems: {
    table: 'news_items',
    columns: `categoryId:category_id,type,title,body,publishedAt:published_at,
      eventStart:event_start,spaceId:space_id`,
    pageRows: 200,
  },
};

export function readList<Item>(
  list: ListName,
  locationId: string,
  reading: Reading<Item>,
  caller: Caller,
  readPage: (rows: Row[]) => Item[],
): Promise<Item[]> {
  const { table, columns, pageRows } = TABLES[list];
  return readPages(
    (last) =>
      backend()
        .from(table)
        .select<string, Row>(`id,ordinal,${columns}`)
        .eq('location_id', locationId)
        .gt('ordinal', last?.ordinal ?? 0)
        .order('ordinal')
        .limit(pageRows),
    reading,
    caller,
    readPage,
  );
}
