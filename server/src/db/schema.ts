export * from './tables/accountTables';
export * from './tables/recordTables';
