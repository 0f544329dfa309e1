import { createContext, useContext } from 'react';
import { createRepositories } from '../repositories/createRepositories';

const ServicesContext = createContext(null);
const RepositoriesContext = createContext(null);

// Android can recreate the activity, and so the React tree, while a save runs in the same process.
// A second set of repositories would save that file again.
const repositoriesByServices = new WeakMap();

function getRepositories(services) {
  if (!repositoriesByServices.has(services)) {
    repositoriesByServices.set(services, createRepositories(services));
  }
  return repositoriesByServices.get(services);
}

export function ServicesProvider({ services, children }) {
  return (
    <ServicesContext value={services}>
      <RepositoriesContext value={getRepositories(services)}>{children}</RepositoriesContext>
    </ServicesContext>
  );
}

export const useServices = () => useContext(ServicesContext);

export const useRepositories = () => useContext(RepositoriesContext);
