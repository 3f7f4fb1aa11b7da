"""What the stores sell, and what each paid action costs."""

from dataclasses import dataclass
from enum import StrEnum, auto

from takelark.integrations.receipts.interface import ProductKind


class PaidAction(StrEnum):
    IDEAS = auto()
    SCRIPT = auto()
    REWRITE = auto()
    RENDER = auto()


ACTION_COSTS = {
    PaidAction.IDEAS: 1,
    PaidAction.SCRIPT: 1,
    PaidAction.REWRITE: 1,
    PaidAction.RENDER: 2,
}


@dataclass(frozen=True)
class Product:
    """`id` is the product id in both stores. The stores hold the prices."""

    id: str
    kind: ProductKind
    credit_count: int


PRODUCTS = {
    product.id: product
    for product in (
        Product("takelark.plan.monthly", ProductKind.PLAN, 60),
        Product("takelark.pack.20", ProductKind.PACK, 20),
        Product("takelark.pack.50", ProductKind.PACK, 50),
        Product("takelark.pack.120", ProductKind.PACK, 120),
    )
}
