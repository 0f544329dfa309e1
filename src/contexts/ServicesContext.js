import { createContext, useContext, useState } from 'react';
import { createRepositories } from '../repositories/createRepositories';

const ServicesContext = createContext(null);
const RepositoriesContext = createContext(null);

/** Provides `services` and the repositories built on them, both fixed for the life of the app. */
export function ServicesProvider({ services, children }) {
  const [repositories] = useState(() => createRepositories(services));
  return (
    <ServicesContext value={services}>
      <RepositoriesContext value={repositories}>{children}</RepositoriesContext>
    </ServicesContext>
  );
}

export const useServices = () => useContext(ServicesContext);

export const useRepositories = () => useContext(RepositoriesContext);
