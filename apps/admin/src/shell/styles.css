:root[data-mantine-color-scheme="light"]:not(#never) {
  --mantine-color-dimmed: #5c5651;
  --mantine-color-error: #b3261e;
  --mantine-color-placeholder: #6f6963;
  --page: #f7f4f1;
}

:root[data-mantine-color-scheme="dark"]:not(#never) {
  --mantine-color-dimmed: #b8b2ac;
  --mantine-color-error: #ffb4ab;
  --mantine-color-placeholder: #a39d97;
  --page: var(--mantine-color-dark-8);
}

main {
  background: var(--page);
}

td {
  font-variant-numeric: tabular-nums;
}

@media screen {
  .print-only {
    display: none;
  }
}

@media print {
  body * {
    visibility: hidden;
  }

  .print-only,
  .print-only * {
    visibility: visible;
    color: black;
  }

  .print-only {
    position: absolute;
    inset: 0;
  }
}
