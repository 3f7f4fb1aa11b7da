import uuid

from sqlalchemy import ARRAY, ForeignKey, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from takelark.assets.models import Asset
from takelark.database import OwnedRecord


class Brand(OwnedRecord):
    __tablename__ = "brands"
    __table_args__ = (UniqueConstraint("user_id"),)

    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    audience: Mapped[str] = mapped_column(default="")
    tone: Mapped[str] = mapped_column(default="")
    colors: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    heading_font: Mapped[str] = mapped_column(default="Roboto")
    body_font: Mapped[str] = mapped_column(default="Roboto")
    logo_asset_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("assets.id", ondelete="SET NULL"), index=True
    )

    logo_asset: Mapped[Asset | None] = relationship()

    @property
    def logo(self) -> dict[str, object] | None:
        asset = self.logo_asset
        if asset is None or not asset.is_usable:
            return None
        return {
            "asset_id": asset.id,
            "file_name": asset.file_name,
            "url": asset.proxy_url,
            "width": asset.width,
            "height": asset.height,
            "has_alpha": asset.has_alpha,
        }
