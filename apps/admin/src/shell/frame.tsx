import { may } from '@ferreteria/domain';
import { AppShell, Badge, Burger, Group, Image, NavLink, ScrollArea, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Suspense } from 'react';
import { Link, Navigate, Route, Routes, useLocation } from 'react-router';
import { useStore } from '../api/store';
import { AccountMenu } from '../features/session/account-menu';
import { useMe } from '../features/session/me';
import { homeOf, sections, useSectionWords } from './sections';

export function Frame() {
  const t = useSectionWords();
  const { role } = useMe();
  const store = useStore();
  const { pathname } = useLocation();
  const [menuOpen, menu] = useDisclosure();
  const allowed = sections.filter(({ needs }) => may(role, needs));

  return (
    <AppShell
      padding="md"
      header={{ height: 56 }}
      navbar={{ width: 200, breakpoint: 'md', collapsed: { mobile: !menuOpen } }}
    >
      <AppShell.Header>
        <Group h="100%" px="md" justify="space-between" wrap="nowrap">
          <Group gap="xs" wrap="nowrap">
            <Burger
              opened={menuOpen}
              onClick={menu.toggle}
              hiddenFrom="md"
              size="sm"
              aria-label={t('menu')}
            />
            <Image
              src={store?.logoUrl ?? '/api/illustrations/hammer.svg'}
              alt=""
              w={32}
              h={32}
              radius="sm"
              fit="contain"
            />
            <Text fw={700} lineClamp={1}>
              {store?.name}
            </Text>
            {store?.demo && <Badge variant="default">Demo</Badge>}
          </Group>
          <AccountMenu />
        </Group>
      </AppShell.Header>
      <AppShell.Navbar p="xs">
        <ScrollArea>
          {allowed
            .filter(({ demoOnly }) => !demoOnly || store?.demo)
            .map(({ name, icon: SectionIcon }) => (
              <NavLink
                key={name}
                component={Link}
                to={`/${name}`}
                label={t(name)}
                leftSection={<SectionIcon size={18} />}
                variant="filled"
                active={pathname.startsWith(`/${name}`)}
                onClick={menu.close}
                bdrs="md"
              />
            ))}
        </ScrollArea>
      </AppShell.Navbar>
      <AppShell.Main>
        <Suspense>
          <Routes>
            {allowed.map(({ name, page: SectionPage, detail: DetailPage }) => (
              <Route key={name} path={name}>
                <Route index element={<SectionPage />} />
                {DetailPage && <Route path=":id" element={<DetailPage key={pathname} />} />}
              </Route>
            ))}
            <Route path="*" element={<Navigate to={homeOf[role]} replace />} />
          </Routes>
        </Suspense>
      </AppShell.Main>
    </AppShell>
  );
}
