import {useQuery} from '@tanstack/react-query';

import {useCatalog} from '../api/credits';
import {useServices} from '../ServicesContext';

const listOffers = async (billing, {products, stores}) => {
  const listings = await billing.getProducts(
    products.map(product => product.id),
  );
  return products
    .map(product => ({
      ...product,
      ...listings.find(listing => listing.id === product.id),
    }))
    .filter(offer => stores.includes(offer.store));
};

/**
 * The query's data is the products that the store sells and the server can verify, each as
 * {id, kind, creditCount, store, displayPrice}.
 */
export const useOffers = () => {
  const {billing} = useServices();
  const catalogQuery = useCatalog();
  const catalog = catalogQuery.data;
  const offersQuery = useQuery({
    queryKey: ['offers', catalog],
    queryFn: () => listOffers(billing, catalog),
    enabled: Boolean(catalog),
  });
  return catalog ? offersQuery : catalogQuery;
};
