import type { Permission, Role } from '@ferreteria/domain';
import {
  type Icon,
  IconAlertTriangle,
  IconCategory,
  IconChartBar,
  IconClockExclamation,
  IconFileImport,
  IconFileInvoice,
  IconHistory,
  IconInbox,
  IconListDetails,
  IconMail,
  IconMapPin,
  IconSearch,
  IconSettings,
  IconTool,
  IconUsers,
} from '@tabler/icons-react';
import { type ComponentType, lazy } from 'react';
import { defineWords } from '../i18n/words';

export const useSectionWords = defineWords({
  counter: ['Mostrador', 'Counter'],
  orders: ['Pedidos', 'Orders'],
  attention: ['Por atender', 'Needs a look'],
  invoices: ['Facturas', 'Invoices'],
  overview: ['Resumen', 'Overview'],
  products: ['Productos', 'Products'],
  categories: ['Categorías', 'Categories'],
  import: ['Importar', 'Import'],
  search: ['Búsquedas', 'Searches'],
  branches: ['Sucursales', 'Branches'],
  settings: ['Ajustes', 'Settings'],
  staff: ['Personal', 'Staff'],
  audit: ['Bitácora', 'Audit log'],
  jobs: ['Tareas atoradas', 'Stuck jobs'],
  outbox: ['Mensajes (demo)', 'Outbox (demo)'],
  menu: ['Menú', 'Menu'],
});

type Section = {
  name: Parameters<ReturnType<typeof useSectionWords>>[0];
  icon: Icon;
  needs: Permission;
  page: ComponentType;
  detail?: ComponentType;
  demoOnly?: true;
};

export const sections: readonly Section[] = [
  {
    name: 'counter',
    icon: IconInbox,
    needs: 'orders.advance',
    page: lazy(() => import('../features/orders/counter-page')),
  },
  {
    name: 'orders',
    icon: IconListDetails,
    needs: 'orders.read',
    page: lazy(() => import('../features/orders/orders-page')),
    detail: lazy(() => import('../features/orders/order-page')),
  },
  {
    name: 'attention',
    icon: IconAlertTriangle,
    needs: 'money.read',
    page: lazy(() => import('../features/orders/attention-page')),
  },
  {
    name: 'invoices',
    icon: IconFileInvoice,
    needs: 'invoices.issue',
    page: lazy(() => import('../features/invoices/invoices-page')),
    detail: lazy(() => import('../features/invoices/invoice-page')),
  },
  {
    name: 'overview',
    icon: IconChartBar,
    needs: 'money.read',
    page: lazy(() => import('../features/overview/overview-page')),
  },
  {
    name: 'products',
    icon: IconTool,
    needs: 'catalog.read',
    page: lazy(() => import('../features/catalog/products-page')),
    detail: lazy(() => import('../features/catalog/product-page')),
  },
  {
    name: 'categories',
    icon: IconCategory,
    needs: 'catalog.write',
    page: lazy(() => import('../features/catalog/categories-page')),
  },
  {
    name: 'import',
    icon: IconFileImport,
    needs: 'catalog.write',
    page: lazy(() => import('../features/import/import-page')),
  },
  {
    name: 'search',
    icon: IconSearch,
    needs: 'catalog.write',
    page: lazy(() => import('../features/search/search-page')),
  },
  {
    name: 'branches',
    icon: IconMapPin,
    needs: 'settings.write',
    page: lazy(() => import('../features/settings/branches-page')),
  },
  {
    name: 'settings',
    icon: IconSettings,
    needs: 'settings.write',
    page: lazy(() => import('../features/settings/settings-page')),
  },
  {
    name: 'staff',
    icon: IconUsers,
    needs: 'staff.manage',
    page: lazy(() => import('../features/staff/staff-page')),
  },
  {
    name: 'audit',
    icon: IconHistory,
    needs: 'audit.read',
    page: lazy(() => import('../features/operations/audit-page')),
  },
  {
    name: 'jobs',
    icon: IconClockExclamation,
    needs: 'jobs.manage',
    page: lazy(() => import('../features/operations/jobs-page')),
  },
  {
    name: 'outbox',
    icon: IconMail,
    needs: 'orders.correct',
    page: lazy(() => import('../features/operations/outbox-page')),
    demoOnly: true,
  },
];

export const homeOf: Record<Role, string> = {
  owner: '/overview',
  manager: '/counter',
  clerk: '/counter',
  accountant: '/invoices',
};
