import { useQuery } from '@tanstack/react-query';
import { createContext, use, useState } from 'react';
import { getShop, type Shop } from '@/data/companies';
import type { Company } from '@/domain/company';
import { useDatabase } from './database';
import { applyLanguage } from './language';

export const ShopContext = createContext<Shop | null>(null);

export function useShopQuery() {
  const database = useDatabase();
  const { data, error, refetch } = useQuery({
    queryKey: ['shop'],
    queryFn: async () => {
      const shop = await database.read(getShop);
      return { ...shop, language: applyLanguage(shop.settings.language) };
    },
  });
  return { data, error, refetch };
}

export function useShop(): Shop {
  const shop = use(ShopContext);
  if (!shop) throw new Error('The shop has not been read');
  return shop;
}

/** The active company, for the screens that open only once there is one. */
export function useCompany(): Company {
  const { company } = useShop();
  // Such a screen can draw once more after the only company is deleted.
  const [first] = useState(company);
  const active = company ?? first;
  if (!active) throw new Error('There is no company yet');
  return active;
}
