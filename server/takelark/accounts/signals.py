from blinker import Signal

# Sent with the User as its sender, in the transaction that then deletes it.
# A receiver refuses the deletion by raising ApiError.
account_deleting = Signal()
