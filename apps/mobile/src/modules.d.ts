// The package's export map points its one-icon modules at type files that it does not ship.
declare module '@tabler/icons-react-native/*' {
  const icon: import('react').ComponentType<{ size: number; color: string; strokeWidth: number }>;
  export default icon;
}

// The encoder alone, without the package's DOM renderers and other symbologies.
declare module 'jsbarcode/bin/barcodes/CODE128/CODE128_AUTO' {
  export default class Code128 {
    constructor(text: string, options: object);
    /** `data` has a 1 for each dark module and a 0 for each light one. */
    encode(): { data: string };
  }
}
