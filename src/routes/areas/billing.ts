import IdCard from 'lucide-react-native/icons/id-card';
import Receipt from 'lucide-react-native/icons/receipt';
import type { Area } from '../../contexts/AreasContext';
import { ADMIN_ROLES, hasAnyRole } from '../../domain/roles';
import { BillingDocumentScreen } from '../../screens/Billing/BillingDocumentScreen';
import { BillingScreen } from '../../screens/Billing/BillingScreen';
import { BillingTab } from '../../screens/Billing/BillingTab';
import { ChargeScreen } from '../../screens/Billing/ChargeScreen';
import { FinancialTab } from '../../screens/Billing/FinancialTab';
import { BillingSettingsScreen } from '../../screens/BillingSettings/BillingSettingsScreen';
import { ClaimFormScreen } from '../../screens/Claims/ClaimFormScreen';
import { ClaimScreen } from '../../screens/Claims/ClaimScreen';
import { ROUTES } from '../types';

export const BILLING_AREA: Area = {
  screens: {
    [ROUTES.billingSettings]: BillingSettingsScreen,
    [ROUTES.billingDocument]: BillingDocumentScreen,
    [ROUTES.charge]: ChargeScreen,
    [ROUTES.claim]: ClaimScreen,
    [ROUTES.claimForm]: ClaimFormScreen,
  },
  navigationItems: [
    {
      route: ROUTES.billing,
      labelKey: 'billing.title',
      icon: Receipt,
      component: BillingScreen,
      roles: ADMIN_ROLES,
    },
  ],
  recordTabs: [
    {
      key: 'financial',
      labelKey: 'billing.financial.title',
      icon: IdCard,
      order: 40,
      component: FinancialTab,
    },
    {
      key: 'billing',
      labelKey: 'billing.title',
      icon: Receipt,
      order: 90,
      component: BillingTab,
      isVisible: (_chart, roles) => hasAnyRole(roles, ADMIN_ROLES),
    },
  ],
};
