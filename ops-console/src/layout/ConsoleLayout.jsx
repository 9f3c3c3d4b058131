import './ConsoleLayout.css';

import { useRef } from 'react';
import { Outlet, ScrollRestoration, useNavigation } from 'react-router';

import Button from '../components/Button';
import Sidebar from './Sidebar';
import UnsavedChangesGuard from './UnsavedChangesGuard';

export default function ConsoleLayout() {
  const mainRef = useRef(null);
  const navigation = useNavigation();

  return (
    <div className="console-layout">
      <div className="skip-control screen-only">
        <Button variant="primary" onClick={() => mainRef.current.focus()}>
          Pular o menu
        </Button>
      </div>
      <Sidebar />
      <main ref={mainRef} tabIndex={-1} aria-busy={navigation.state === 'loading'}>
        <Outlet />
      </main>
      <UnsavedChangesGuard />
      <ScrollRestoration />
    </div>
  );
}
