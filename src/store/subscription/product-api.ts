import type { Product } from '@/services/billing-service';
import { api, createQueryFn } from '@/store/api';

const productApi = api.injectEndpoints({
  endpoints: (build) => ({
    getProduct: build.query<Product, void>({
      queryFn: createQueryFn(({ services }) => services.billing.getProduct()),
    }),
  }),
});

export const { useGetProductQuery } = productApi;
