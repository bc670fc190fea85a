export const LONGEST_TOOL_FIELDS = {
  name: 'Cordless Brushless Rotary Hammer with Dust Extraction System',
  asset_tag: 'WAREHOUSE-NORTH-POWER-TOOLS-000000001234',
  location: 'North warehouse, mezzanine level, aisle 14, locked cage behind the loading dock',
};

export const LONGEST_USER_NAME =
  'Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh de la Santísima Trinidad';
