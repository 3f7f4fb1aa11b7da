from blinker import Signal

# Sent with the Shoot as its sender, in the transaction that then deletes it.
# A receiver refuses the deletion by raising ApiError.
shoot_deleting = Signal()
