import {Check, Column, Entity, Index, JoinColumn, ManyToOne, PrimaryGeneratedColumn} from 'typeorm';
import {Violations} from '../database/violations.ts';
import {ProductEntity} from '../catalogue/product.entity.ts';

@Entity('reward_rules')
@Check('reward_rules_quantities', 'buy_qty > 0 AND free_qty > 0')
@Index('reward_rules_one_active', ['productId'], {unique: true, where: 'active'})
@Violations({
  reward_rules_one_active: {
    status: 409,
    code: 'rule_exists',
    field: 'productId',
    message: 'This product already has an active reward rule. End that one first',
  },
})
export class RewardRuleEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  productId!: string;

  @ManyToOne(() => ProductEntity, {nullable: false})
  @JoinColumn({foreignKeyConstraintName: 'reward_rules_product'})
  product!: ProductEntity;

  @Column('int')
  buyQty!: number;

  @Column('int')
  freeQty!: number;

  @Column('boolean', {default: true})
  active!: boolean;
}
