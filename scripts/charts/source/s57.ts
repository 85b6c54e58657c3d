import type { Geometry } from 'geojson';

/** The object classes that the chart uses, with their codes (`OBJL`) in the S-57 object catalogue. */
export const OBJECT_CLASS_CODES = {
  ACHARE: 4,
  BCNCAR: 5,
  BCNISD: 6,
  BCNLAT: 7,
  BCNSAW: 8,
  BCNSPP: 9,
  BRIDGE: 11,
  BUAARE: 13,
  BOYCAR: 14,
  BOYINB: 15,
  BOYISD: 16,
  BOYLAT: 17,
  BOYSAW: 18,
  BOYSPP: 19,
  CANALS: 23,
  DAYMAR: 39,
  DEPARE: 42,
  DOCARE: 45,
  DRGARE: 46,
  FAIRWY: 51,
  FERYRT: 53,
  FLODOC: 57,
  FOGSIG: 58,
  HRBFAC: 64,
  HULKES: 65,
  LAKARE: 69,
  LNDARE: 71,
  LNDRGN: 73,
  LNDMRK: 74,
  LIGHTS: 75,
  LOKBSN: 79,
  MORFAC: 84,
  OBSTRN: 86,
  OFSPLF: 87,
  PONTON: 95,
  PRCARE: 96,
  RESARE: 112,
  RIVERS: 114,
  SEAARE: 119,
  SLCONS: 122,
  SMCFAC: 128,
  SOUNDG: 129,
  TSSLPT: 148,
  UWTROC: 153,
  UNSARE: 154,
  WRECKS: 159,
  M_COVR: 302,
} as const;

export type ObjectClass = keyof typeof OBJECT_CLASS_CODES;

/** Attributes as GDAL writes them: an enumeration is a number and a list holds strings. */
export interface S57Attributes {
  BOYSHP?: number;
  CATCOV?: number;
  CATFOG?: number;
  CATHAF?: string[];
  CATMOR?: number;
  CATOBS?: number;
  CATREA?: string[];
  CATWRK?: number;
  COLOUR?: string[];
  COLPAT?: string[];
  DRVAL1?: number;
  INFORM?: string;
  LITCHR?: number;
  OBJNAM?: string;
  ORIENT?: number;
  RESTRN?: string[];
  SIGGRP?: string;
  SIGPER?: number;
  STATUS?: string[];
  TOPSHP?: number;
  VALNMR?: number;
  VALSOU?: number;
  WATLEV?: number;
}

export interface S57Feature {
  objectClass: ObjectClass;
  attributes: S57Attributes;
  geometry: Geometry;
}

export interface S57Cell {
  /** The denominator of the compilation scale: 20000 for 1:20,000. */
  scale: number;
  issuedAt: number;
  isCancelled: boolean;
  features: S57Feature[];
}
