import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from '@/components/app-text';
import { TouchableCard } from '@/components/card';
import { Gradient } from '@/components/gradient';
import { Icon } from '@/components/icon';
import { IconBadge } from '@/components/icon-badge';
import { Column, Row } from '@/components/layout';
import { colors, radii, spacing } from '@/constants/theme';
import { useWallet } from '@/contexts/account-context';
import { formatPrice, getMonthlyPriceFen, getSavingPercent } from '@/domain/purchase';
import { type Product, PRODUCTS } from '@/domain/store';

interface Selection {
  selectedProduct: Product;
  onSelect(product: Product): void;
}

export function ProductPicker(selection: Selection): ReactElement {
  return (
    <Column role="radiogroup">
      <Row style={styles.plans}>
        <PlanCard product="member_month" {...selection} />
        <PlanCard product="member_year" {...selection} />
      </Row>
      <CreditPackCard {...selection} />
    </Column>
  );
}

interface ProductCardProps extends Selection {
  product: Product;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function ProductCard({
  product,
  selectedProduct,
  onSelect,
  style,
  children,
}: ProductCardProps): ReactElement {
  const isSelected = product === selectedProduct;
  return (
    <TouchableCard
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(product)}
      style={[style, isSelected && styles.selected]}
    >
      {children}
      {isSelected && (
        <Gradient tone="words" style={styles.checkmark}>
          <Icon name="checkmark" size={14} color={colors.textOnBright} />
        </Gradient>
      )}
    </TouchableCard>
  );
}

function PlanCard({
  product,
  ...selection
}: Selection & { product: 'member_month' | 'member_year' }): ReactElement {
  const { t } = useTranslation();
  const { priceFen, monthCount } = PRODUCTS[product];
  const savingPercent = getSavingPercent(product);
  return (
    <ProductCard product={product} {...selection} style={styles.plan}>
      <AppText variant="label" isCentered>
        {t(`store.plans.${product}`)}
      </AppText>
      <AppText variant="title" color={colors.warning} maxFontSizeMultiplier={1.2}>
        {formatPrice(priceFen)}
      </AppText>
      <AppText variant="caption" color={colors.textSecondary} isCentered>
        {monthCount === 1
          ? t('store.oneMonth')
          : t('store.monthlyPrice', { price: formatPrice(getMonthlyPriceFen(product)) })}
      </AppText>
      {savingPercent > 0 && (
        <Gradient tone="words" style={styles.saving}>
          <AppText variant="tag" color={colors.textOnBright}>
            {t('store.saving', { percent: savingPercent })}
          </AppText>
        </Gradient>
      )}
    </ProductCard>
  );
}

function CreditPackCard(selection: Selection): ReactElement {
  const { t } = useTranslation();
  const { credits } = useWallet();
  return (
    <ProductCard product="credits_5" {...selection}>
      <Row>
        <IconBadge icon="ticket" tone="tutor" />
        <Column gap="xs" isFlexible>
          <AppText variant="label">{t('store.products.credits_5')}</AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {t('store.creditsHint', { count: credits })}
          </AppText>
        </Column>
        <AppText variant="heading" color={colors.warning}>
          {formatPrice(PRODUCTS.credits_5.priceFen)}
        </AppText>
      </Row>
    </ProductCard>
  );
}

const styles = StyleSheet.create({
  plans: { alignItems: 'stretch', marginTop: spacing.xs },
  plan: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.gutter,
  },
  selected: { borderColor: colors.warning, boxShadow: `inset 0 0 0 1px ${colors.warning}` },
  checkmark: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderTopLeftRadius: radii.tag,
    borderBottomRightRadius: radii.card - 1,
  },
  saving: {
    position: 'absolute',
    top: -11,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.tag,
  },
});
